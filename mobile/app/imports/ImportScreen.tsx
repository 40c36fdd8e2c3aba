import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ChooseStep } from '@/components/imports/ChooseStep';
import { DoneStep } from '@/components/imports/DoneStep';
import { MatchStep } from '@/components/imports/MatchStep';
import { PreviewStep } from '@/components/imports/PreviewStep';
import { useImport } from '@/hooks/imports/useImport';

export function ImportScreen(): ReactNode {
  const importer = useImport();
  const { step } = importer;
  // The header's arrow goes back one step, so that the matches are not lost.
  usePreventRemove(!importer.isBusy && (step.name === 'match' || step.name === 'preview'), () => {
    if (step.name === 'preview') importer.match(step.job);
    else importer.restart();
  });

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
