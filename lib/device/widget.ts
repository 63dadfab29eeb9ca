import type { WidgetPayload } from '@/lib/domain/pace/widgetTimeline';

/** Only iOS has a widget, so elsewhere no timeline is worked out. */
export const publishWidget: ((payload: WidgetPayload | null) => void) | null = null;
