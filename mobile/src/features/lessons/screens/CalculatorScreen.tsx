import { calculatorIdSchema } from '@keelson/core/api/calculators';
import { CALCULATOR_CATALOG } from '@keelson/core/calculators/calculatorCatalog';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';

import { Calculator } from '../calculators/Calculator';
import { LessonLink } from '../components/LessonLink';
import { MissingContentView } from '../components/MissingContentView';
import { useAllLessons } from '../hooks/useLessons';

export function CalculatorScreen(): ReactElement {
  const calculator = calculatorIdSchema.safeParse(useLocalSearchParams().calculator).data;
  const allLessons = useAllLessons();
  const [resetCount, setResetCount] = useState(0);
  const [hasChanges, setHasChanges] = useState(false);

  function resetInputs(): void {
    setResetCount(resetCount + 1);
    setHasChanges(false);
  }

  if (!calculator) {
    return (
      <Screen header={<StackHeader />}>
        <MissingContentView kind="calculator" />
      </Screen>
    );
  }

  const { title, description, lessonSlug } = CALCULATOR_CATALOG[calculator];
  const lesson = allLessons.find(({ slug }) => slug === lessonSlug);
  const resetButton = hasChanges && <IconButton icon="undo" label="Reset" onPress={resetInputs} />;
  return (
    <Screen header={<StackHeader title={title} actions={resetButton} />}>
      <Calculator
        key={`${calculator} ${resetCount}`}
        calculator={calculator}
        label={description}
        onInputChange={() => setHasChanges(true)}
      />
      {lesson && (
        <LessonLink
          lesson={lesson}
          subtitle={`Learn how it works · ${lesson.reading_minutes} min`}
        />
      )}
    </Screen>
  );
}
