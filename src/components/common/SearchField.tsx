import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { TextField } from './TextField';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close"
      color="textMuted"
      label={t('common.clear')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      {...props}
      enterKeyHint="search"
      autoCapitalize="none"
      leading={<Icon name="magnify" color="textMuted" />}
      trailing={props.value ? clearButton : null}
    />
  );
}
