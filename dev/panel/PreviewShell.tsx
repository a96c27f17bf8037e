import './panel.css';

import { useEffect, useRef, useState, type ReactElement } from 'react';

import { changeParameter } from './changeParameter';
import { NotificationList } from './NotificationList';
import { ParameterSelect } from './ParameterSelect';
import { ShareButtons } from './ShareButtons';
import { getPlan } from '../browser/billing';
import { PARAMETER_VALUES } from '../browser/parameters';

export const APP_FRAME_NAME = 'app';
// panel.css has the same breakpoint.
export const WIDE_WINDOW_QUERY = '(width >= 820px)';

const POLL_INTERVAL_MILLISECONDS = 250;

/** The iframe confines the app's modals and window dimensions to the column. */
export function PreviewShell(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [initialUrl] = useState(location.href);
  const [{ billing, notifier, shareInbox }, setFakes] = useState<Partial<NonNullable<Window['previewFakes']>>>({});

  // The fakes and the frame's URL change without events. Copying the URL lets a reload keep the route.
  useEffect(() => {
    const intervalId = setInterval(() => {
      const appWindow = frameRef.current?.contentWindow;
      if (!appWindow?.previewFakes) return;
      setFakes({ ...appWindow.previewFakes });
      if (appWindow.location.href !== location.href) history.replaceState(null, '', appWindow.location.href);
    }, POLL_INTERVAL_MILLISECONDS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <div className="preview">
      <iframe ref={frameRef} name={APP_FRAME_NAME} title="Hikae" src={initialUrl} />
      <aside aria-label="Preview controls">
        <h1>Hikae preview</h1>
        <p>Scan returns a sample receipt. Photos and Files read your own images and PDFs.</p>
        <section>
          <h2>Replace all receipts</h2>
          <div className="buttons">
            {PARAMETER_VALUES.data.map((value) => (
              <button key={value} onClick={() => changeParameter('data', value)}>
                {value}
              </button>
            ))}
          </div>
        </section>
        <section>
          <h2>Phone</h2>
          <ParameterSelect name="language" label="System language" />
          <ParameterSelect name="insets" label="Safe-area insets" />
          <ParameterSelect name="storage" label="Storage" />
          <ParameterSelect name="camera" label="Camera" />
          <ParameterSelect name="photos" label="Photos" />
          <ParameterSelect name="scanCount" label="Pages per scan" />
          <ParameterSelect name="ocr" label="Text recognition" />
          <ParameterSelect name="pdfText" label="PDF text" />
          <ParameterSelect name="authentication" label="App lock prompt" />
        </section>
        <section>
          <h2>Share to Hikae</h2>
          {shareInbox && <ShareButtons onShare={shareInbox.receiveShare} />}
        </section>
        <section>
          <h2>Billing</h2>
          <ParameterSelect name="plan" label="Plan" value={getPlan()} />
          <ParameterSelect name="billing" label="Response" />
          <ParameterSelect name="billingPlatform" label="Platform" />
          <div className="buttons">
            <button disabled={billing?.ownership !== 'pending'} onClick={() => billing?.completePendingPurchase()}>
              Complete pending
            </button>
            <button disabled={billing?.ownership !== 'owned'} onClick={() => billing?.refundPurchase()}>
              Refund
            </button>
          </div>
        </section>
        <section>
          <h2>Notifications</h2>
          <ParameterSelect name="notifications" label="Permission" />
          <ParameterSelect name="scheduling" label="Scheduling" />
          <NotificationList
            requests={notifier?.pendingNotifications ?? []}
            onPress={(receiptId) => notifier?.pressNotification(receiptId)}
          />
        </section>
      </aside>
    </div>
  );
}
