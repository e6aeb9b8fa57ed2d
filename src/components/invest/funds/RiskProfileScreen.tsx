import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../navigation/types';
import { api, invalidatePath } from '../../../services/api';
import { Button, Card, Column, RadioList, Screen, StateMessage, Text } from '../../common';
import { RISK_TONES } from './FundRow';

const QUESTIONS = ['horizon', 'goal', 'fall', 'experience'] as const;
/** An answer is sent as its index. */
const ANSWERS = ['low', 'medium', 'high'] as const;

export function RiskProfileScreen({ navigation, route }: RootScreenProps<'RiskProfile'>) {
  const { t } = useTranslation();
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answers, setAnswers] = useState<number[]>([]);
  const scoring = useMutation({
    mutationFn: () => api.put('/funds/risk-profile', { body: { answers } }),
    onSuccess: () => invalidatePath('/funds'),
  });

  if (scoring.data) {
    const { level } = scoring.data;
    const handleFinish = () =>
      route.params ? navigation.replace('FundPurchase', route.params) : navigation.goBack();
    return (
      <Screen
        title={t('invest.funds.profile.title')}
        kind="close"
        footer={
          <Button
            label={t(route.params ? 'common.continue' : 'common.done')}
            onPress={handleFinish}
          />
        }
      >
        <Column isFlexible justify="center">
          <StateMessage
            icon="speedometer"
            tone={RISK_TONES[level]}
            title={t('invest.funds.profile.current', {
              level: t(`invest.funds.profile.levels.${level}`),
            })}
            text={t(`invest.funds.profile.advice.${level}`)}
          />
        </Column>
      </Screen>
    );
  }

  const question = QUESTIONS[questionIndex] ?? QUESTIONS[0];
  const isLastQuestion = questionIndex === QUESTIONS.length - 1;
  return (
    <Screen
      title={t('invest.funds.profile.title')}
      step={{ number: questionIndex + 1, count: QUESTIONS.length }}
      onBack={questionIndex > 0 ? () => setQuestionIndex(questionIndex - 1) : undefined}
      error={scoring.error}
      footer={
        <Button
          label={t('common.continue')}
          needsConnection={isLastQuestion}
          isDisabled={answers[questionIndex] === undefined}
          isLoading={scoring.isPending}
          onPress={isLastQuestion ? scoring.mutate : () => setQuestionIndex(questionIndex + 1)}
        />
      }
    >
      <Text variant="title" role="heading">
        {t(`invest.funds.questions.${question}.title`)}
      </Text>
      <Card isList>
        <RadioList
          options={ANSWERS.map((answer, value) => ({
            value,
            label: t(`invest.funds.questions.${question}.${answer}`),
          }))}
          value={answers[questionIndex]}
          onChange={(answer) =>
            setAnswers([
              ...answers.slice(0, questionIndex),
              answer,
              ...answers.slice(questionIndex + 1),
            ])
          }
        />
      </Card>
    </Screen>
  );
}
