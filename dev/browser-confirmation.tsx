import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { Button } from '../src/components/Button';
import { ButtonRow } from '../src/components/ButtonRow';
import { Card } from '../src/components/Card';
import { Text } from '../src/components/Text';
import { ThemeProvider } from '../src/contexts/ThemeProvider';
import type { ConfirmationOptions } from '../src/device/device-services';

interface ConfirmationCardProps extends ConfirmationOptions {
  onResult: (isConfirmed: boolean) => void;
}

function ConfirmationCard({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onResult,
}: ConfirmationCardProps): ReactElement {
  return (
    <Card isPadded>
      <Text variant="headline">{title}</Text>
      <Text color="textMuted">{message}</Text>
      <ButtonRow>
        {cancelLabel !== undefined && (
          <Button variant="secondary" label={cancelLabel} onPress={() => onResult(false)} />
        )}
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => onResult(true)}
        />
      </ButtonRow>
    </Card>
  );
}

export function showBrowserConfirmation(options: ConfirmationOptions): Promise<boolean> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.role = 'alertdialog';
  dialog.ariaLabel = options.title;
  const root = createRoot(dialog);
  root.render(
    <ThemeProvider>
      <ConfirmationCard
        {...options}
        onResult={(isConfirmed) => dialog.close(String(isConfirmed))}
      />
    </ThemeProvider>,
  );
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      root.unmount();
      dialog.remove();
      resolve(dialog.returnValue === 'true');
    });
  });
}
