import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { spacing } from '../../../theme';
import { createParsedField } from '../../../utils/formFields';
import { Button, FormTextField } from '../../common';

interface GoToAyahFormProps {
  ayahCount: number;
  onSubmit: (ayahNumber: number) => void;
}

function parseAyahNumber(text: string, ayahCount: number): number | null {
  const ayahNumber = Number(text);
  return Number.isInteger(ayahNumber) && ayahNumber >= 1 && ayahNumber <= ayahCount
    ? ayahNumber
    : null;
}

export function GoToAyahForm({ ayahCount, onSubmit }: GoToAyahFormProps) {
  const { t } = useTranslation();
  const schema = z.object({
    ayahNumber: createParsedField(
      (text) => parseAyahNumber(text, ayahCount),
      t('worship.quran.ayahError', { ayahCount })
    ),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { ayahNumber: '' },
  });
  const submitForm = handleSubmit(({ ayahNumber }) => onSubmit(ayahNumber));
  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="ayahNumber"
        label={t('worship.quran.ayahField')}
        placeholder={`1–${ayahCount}`}
        inputMode="numeric"
        autoFocus
        onSubmitEditing={() => submitForm()}
        trailing={
          <Button
            variant="link"
            label={t('worship.quran.go')}
            onPress={submitForm}
            style={styles.button}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  button: { paddingHorizontal: spacing.lg },
});
