// Only a browser can reload the app.
export {};
