import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { ModuleCard } from '../../components/ModuleCard';
import { Screen } from '../../components/screen/Screen';
import { SegmentedControl, type ChoiceProps } from '../../components/SegmentedControl';
import { ValueText } from '../../components/ValueText';
import type { AmbiguousCell, DateOrder } from '../../domain/import/importTypes';
import { parseDateTime } from '../../domain/import/parseDateTime';
import type { WeightUnit } from '../../domain/units/units';
import { useFormatter } from '../../hooks/useFormatter';
import type { ImportAnswers, QuestionsState } from './importStates';

interface QuestionCardProps<Value> extends ChoiceProps<Value> {
  icon: IconName;
  cell: AmbiguousCell;
  question: string;
}

function QuestionCard<Value>({
  icon,
  cell,
  question,
  ...choice
}: QuestionCardProps<Value>): ReactElement {
  return (
    <ModuleCard label={choice.label} icon={icon}>
      <ValueText value={cell.text} suffix={`on line ${cell.lineNumber}`} />
      <AppText color="secondary">{question}</AppText>
      <SegmentedControl {...choice} />
    </ModuleCard>
  );
}

interface ImportQuestionsFormProps {
  title: string;
  state: QuestionsState;
  onSubmit(answers: ImportAnswers): void;
  onBack(): void;
}

/** Nothing is preselected: the phone's settings say nothing about a file from another app. */
export function ImportQuestionsForm({
  title,
  state: { source, questions },
  onSubmit,
  onBack,
}: ImportQuestionsFormProps): ReactElement {
  const { formatDate } = useFormatter();
  const [weightUnit, setWeightUnit] = useState(source.answers.weightUnit);
  const [dateOrder, setDateOrder] = useState(source.answers.dateOrder);
  const [waterUnit, setWaterUnit] = useState(source.answers.waterUnit);
  const isComplete =
    (!questions.weightUnit || weightUnit) &&
    (!questions.dateOrder || dateOrder) &&
    (!questions.waterUnit || waterUnit);
  const exampleDate =
    questions.dateOrder && dateOrder && parseDateTime(questions.dateOrder.text, dateOrder);
  return (
    <Screen
      title={title}
      subtitle={source.fileName}
      onBack={onBack}
      footer={
        <Button
          label="Continue"
          variant="primary"
          isDisabled={!isComplete}
          onPress={() => onSubmit({ weightUnit, dateOrder, waterUnit })}
        />
      }
    >
      {questions.weightUnit && (
        <QuestionCard<WeightUnit | undefined>
          label="Weight unit"
          icon="scale"
          cell={questions.weightUnit}
          question="The file doesn’t name its unit. Which one is it?"
          options={[
            { value: 'kg', label: 'Kilograms' },
            { value: 'lb', label: 'Pounds' },
          ]}
          value={weightUnit}
          onChange={setWeightUnit}
        />
      )}
      {questions.dateOrder && (
        <QuestionCard<DateOrder | undefined>
          label="Date order"
          icon="calendar"
          cell={questions.dateOrder}
          question={
            exampleDate
              ? `That makes this date ${formatDate(exampleDate.localDate, 'medium')}.`
              : 'The dates can be read two ways. What comes first?'
          }
          options={[
            { value: 'dmy', label: 'Day first' },
            { value: 'mdy', label: 'Month first' },
          ]}
          value={dateOrder}
          onChange={setDateOrder}
        />
      )}
      {questions.waterUnit && (
        <QuestionCard<ImportAnswers['waterUnit']>
          label="Water unit"
          icon="water"
          cell={questions.waterUnit}
          question="The file doesn’t name the unit of its daily water. Choose one, or skip water and import the rest."
          options={[
            { value: 'oz', label: 'oz' },
            { value: 'ml', label: 'ml' },
            { value: 'l', label: 'Liters' },
            { value: 'skip', label: 'Skip' },
          ]}
          value={waterUnit}
          onChange={setWaterUnit}
        />
      )}
    </Screen>
  );
}
