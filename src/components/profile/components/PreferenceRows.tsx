import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { common } from '../../../i18n/texts/common';
import { usePreferences } from '../../../services/preferences';
import type { IconName } from '../../../types/icon';
import { ChoiceSheet, ListRow, type ChoiceProps } from '../../common';

const LANGUAGES = ['id', 'en'] as const;
const THEMES = ['dark', 'light', 'system'] as const;

function ChoiceRow<Value extends string>({
  icon,
  title,
  ...choiceProps
}: ChoiceProps<Value> & { icon: IconName; title: string }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = choiceProps.options.find((option) => option.value === choiceProps.value);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceSheet title={title} onClose={() => setIsOpen(false)} {...choiceProps} />}
    </>
  );
}

export function PreferenceRows() {
  const { t } = useTranslation();
  const { language, theme } = usePreferences();
  return (
    <>
      <ChoiceRow
        icon="translate"
        title={t('profile.language')}
        options={[
          ...LANGUAGES.map((value) => ({ value, label: common.languageName[value] })),
          { value: 'system' as const, label: t('profile.themes.system') },
        ]}
        value={language ?? 'system'}
        onChange={(value) =>
          usePreferences.setState({ language: value === 'system' ? null : value })
        }
      />
      <ChoiceRow
        icon="theme-light-dark"
        title={t('profile.theme')}
        options={THEMES.map((value) => ({ value, label: t(`profile.themes.${value}`) }))}
        value={theme}
        onChange={(value) => usePreferences.setState({ theme: value })}
      />
    </>
  );
}
