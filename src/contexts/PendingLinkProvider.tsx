import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { z } from 'zod';
import { useDeviceServices } from '../device/device-services';
import { parseAppLink } from '../utils/app-links';
import { PendingLinkContext, type PendingLink } from './pending-link';

const linkDataSchema = z.object({
  url: z.string(),
  notificationId: z.string().optional(),
  userId: z.string().optional(),
});

/** Receives `worklane://` links and notification taps, whether or not a user is signed in. */
export function PendingLinkProvider({ children }: PropsWithChildren): ReactElement {
  const { notifications, addLinkListener } = useDeviceServices();
  const [pendingLink, setPendingLink] = useState<PendingLink>();

  useEffect(() => {
    function handleLinkData(input: unknown): void {
      const { data } = linkDataSchema.safeParse(input);
      const link = data && parseAppLink(data.url);
      if (link) {
        setPendingLink({ ...link, notificationId: data.notificationId, userId: data.userId });
      }
    }
    const removeTapListener = notifications.addTapListener(handleLinkData);
    const removeLinkListener = addLinkListener((url) => handleLinkData({ url }));
    return () => {
      removeTapListener();
      removeLinkListener();
    };
  }, [notifications, addLinkListener]);

  const state = useMemo(() => ({ pendingLink, setPendingLink }), [pendingLink]);
  return <PendingLinkContext value={state}>{children}</PendingLinkContext>;
}
