import { type ReactElement, useState } from 'react';

import { sizes } from '@/constants/spacing';
import { type ConfirmRequest, settleConfirmRequest, useConfirmStore } from '@/store/confirm';

import { Button } from './Button';
import { IconTile } from './IconTile';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Shows the requests made through `confirm()`. Mounted once, in the root layout. */
export function ConfirmSheet(): ReactElement | null {
  const request = useConfirmStore((state) => state.requests.at(0));
  return request ? <RequestSheet key={request.id} request={request} /> : null;
}

function RequestSheet({ request }: { request: ConfirmRequest }): ReactElement {
  const [answer, setAnswer] = useState<boolean | null>(null);
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, icon } = request;

  return (
    <Sheet
      isOpen={answer === null}
      onClose={() => setAnswer(false)}
      onClosed={() => settleConfirmRequest(request, answer === true)}
      title={title}
      leading={icon && <IconTile icon={icon} size={sizes.touchTarget} tone={isDestructive ? 'no' : undefined} />}
      footer={
        <>
          <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={() => setAnswer(true)} />
          <Button label={cancelLabel} variant="outline" onPress={() => setAnswer(false)} />
        </>
      }
    >
      {message ? <Text color="textSecondary">{message}</Text> : null}
    </Sheet>
  );
}
