import { useState } from 'react';

import { Button, CheckMarkCard, Column, ErrorNotice, Text } from '@/components/common';

import { type ImportOptionName, importQuestions } from '../importQuestions';

import { AnotherFileButton } from './AnotherFileButton';
import { ImportFrame, type ImportStepProps } from './ImportFrame';

type ImportQuestionProps = ImportStepProps & { optionName: ImportOptionName };

export function ImportQuestion({ job, optionName, onChooseFile }: ImportQuestionProps) {
  const { prompt, choices } = importQuestions[optionName];
  const [selectedValue, setSelectedValue] = useState<string>();

  const footer = (
    <>
      <ErrorNotice error={job.error} />
      <Button
        disabled={!selectedValue}
        label="Show the preview"
        loading={job.isStarting}
        onPress={() => job.startPreview({ [optionName]: selectedValue })}
      />
    </>
  );
  return (
    <ImportFrame footer={footer} ownerImport={job.ownerImport}>
      <Column gap="xs">
        <Text aria-level={2} role="heading" variant="label">
          {prompt}
        </Text>
        <Text color="textMuted">{job.ownerImport.errorMessage}</Text>
      </Column>
      <Column aria-label={prompt} gap="sm" role="radiogroup">
        {choices.map(({ value, label, example }) => (
          <CheckMarkCard
            key={value}
            onPress={() => setSelectedValue(value)}
            role="radio"
            selected={value === selectedValue}
            subtitle={example}
            title={label}
          />
        ))}
      </Column>
      <AnotherFileButton onPress={onChooseFile} />
    </ImportFrame>
  );
}
