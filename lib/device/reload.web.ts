const FORMS = /^\/(log|entry|add-milestone|mission|presets|import|delete-all)\b/;

// A form's address outlives it by a moment. A reload just after Save must not offer the form again.
// A link has no state, where a page that the router has shown before does.
if (history.state && FORMS.test(location.pathname)) history.replaceState(null, '', '/');

export {};
