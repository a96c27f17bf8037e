import type { ReactElement } from 'react';

import { formatDate } from '@/domain/dates';
import type { NotificationRequest } from '@/services/notifier';

interface NotificationListProps {
  requests: NotificationRequest[];
  onPress: (receiptId: string) => void;
}

export function NotificationList({ requests, onPress }: NotificationListProps): ReactElement {
  if (requests.length === 0) return <p>No pending notifications.</p>;
  return (
    <ul>
      {requests.map(({ id, receiptId, fireAt, text }) => (
        <li key={id}>
          <div>
            {text}
            <p>{formatDate(fireAt.toISOString(), 'dateTime', 'en')}</p>
          </div>
          <button aria-label={`Press ${text}`} onClick={() => onPress(receiptId)}>
            Press
          </button>
        </li>
      ))}
    </ul>
  );
}
