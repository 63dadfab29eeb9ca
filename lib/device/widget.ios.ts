import { ExtensionStorage } from '@bacons/apple-targets';
import config from '@/app.json';
import type { WidgetPayload } from '@/lib/domain/pace/widgetTimeline';

const [APP_GROUP] = config.expo.ios.entitlements['com.apple.security.application-groups'];

/** One string, so that the widget never reads half an update. */
export function publishWidget(payload: WidgetPayload | null): void {
  new ExtensionStorage(APP_GROUP!).set('widgetPayload', payload ? JSON.stringify(payload) : undefined);
  ExtensionStorage.reloadWidget();
}
