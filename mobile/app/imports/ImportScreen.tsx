import type { ReactNode } from 'react';
import { ChooseStep } from '@/components/imports/ChooseStep';
import { DoneStep } from '@/components/imports/DoneStep';
import { MatchStep } from '@/components/imports/MatchStep';
import { PreviewStep } from '@/components/imports/PreviewStep';
import { useImport } from '@/hooks/imports/useImport';

export function ImportScreen(): ReactNode {
  const importer = useImport();
  const { step } = importer;
  switch (step.name) {
    case 'choose':
      return <ChooseStep importer={importer} unread={step.unread} />;
    case 'match':
      return <MatchStep importer={importer} job={step.job} />;
    case 'preview':
      return <PreviewStep importer={importer} job={step.job} result={step.result} />;
    case 'done':
      return <DoneStep job={step.job} result={step.result} onRestart={importer.restart} />;
  }
}
