import { type Href, router } from 'expo-router';

/** A screen opened by a link may have nothing beneath it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.dismissTo('/'));

/** Closes whatever covers the tabs, and shows one of them. */
export const goToTab = (tab: Href) => (router.canDismiss() ? router.dismissTo(tab) : router.navigate(tab));

export const openEntry = (id: string) => router.navigate({ pathname: '/entry/[id]', params: { id } });
