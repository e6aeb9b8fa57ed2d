import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from './Button';
import { Column } from './Layout';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  text: string;
  action: ButtonProps;
  error?: unknown;
  onClose: () => void;
}

export function ConfirmSheet({ title, text, action, error, onClose }: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} isBusy={action.isLoading} onClose={onClose}>
      <Text color="textSecondary" align="center">
        {text}
      </Text>
      <ErrorNotice error={error} />
      <Column gap="xs">
        <Button {...action} />
        <Button
          variant="quiet"
          label={t('common.notNow')}
          isDisabled={action.isLoading}
          onPress={onClose}
        />
      </Column>
    </Sheet>
  );
}
