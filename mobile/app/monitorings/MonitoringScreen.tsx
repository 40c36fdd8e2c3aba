import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilteredList } from '@/components/assortments/FilteredList';
import { Button } from '@/components/buttons/Button';
import { NumberScanner } from '@/components/camera/NumberScanner';
import { PhotoCamera } from '@/components/camera/PhotoCamera';
import type { Named } from '@/components/dialogs/pickerSources';
import { PendingScreen, Screen } from '@/components/layout/Screen';
import { AnsweringContext } from '@/components/monitorings/answering';
import { GroupCard } from '@/components/monitorings/GroupCard';
import { MonitoringToolbar } from '@/components/monitorings/MonitoringToolbar';
import { Banner } from '@/components/ui/Banner';
import { useNotices } from '@/context/notices';
import { useProductFilter, type ProductFilter } from '@/hooks/assortments/useProductFilter';
import { useAnswerSheet } from '@/hooks/monitorings/useAnswerSheet';
import { useLastAnswers } from '@/hooks/monitorings/useLastAnswers';
import { describeError } from '@/services/core/errors';
import type { AnswerSheet } from '@/services/entities/AnswerSheet';
import type { CellGroup } from '@/services/entities/questionnaire';

export function MonitoringScreen({ route }: StaticScreenProps<{ stepId: string }>): ReactNode {
  const query = useAnswerSheet(route.params.stepId);
  return query.data ? <Monitoring sheet={query.data} /> : <PendingScreen title="" query={query} />;
}

function isShown(group: CellGroup, { search, passes }: ProductFilter): boolean {
  if (group.kind === 'general') return !search;
  return group.kind === 'product' ? passes(group.product) : group.products.some(passes);
}

function Monitoring({ sheet }: { sheet: AnswerSheet }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useNotices();
  const filter = useProductFilter();
  const [lastBy, setLastBy] = useState<Named>();
  const [inCamera, openCamera] = useState(() => sheet.firstPhotoDue());
  const { data: lastAnswers, error } = useLastAnswers(sheet.step, lastBy?.id);
  const answering = useMemo(() => ({ sheet, lastAnswers, openCamera }), [sheet, lastAnswers]);
  const groups = useMemo(
    () => sheet.layout.groups.filter((group) => isShown(group, filter)),
    [sheet, filter],
  );

  async function finish(): Promise<void> {
    sheet.check();
    const count = sheet.layout.cells.length - sheet.countAnswered();
    const question = {
      title: t('monitorings.unansweredTitle', { count }),
      message: t('monitorings.unansweredMessage'),
      action: t('monitorings.finishAnyway'),
      cancel: t('monitorings.keepAnswering'),
    };
    if (count > 0 && !(await confirm(question))) return;
    await sheet.finish();
    navigation.goBack();
  }

  const camera = inCamera && {
    title: inCamera.product?.name ?? inCamera.question.label,
    onClose: () => openCamera(undefined),
  };
  return (
    <Screen
      title={sheet.step.title || t('monitorings.one')}
      fill
      footer={<Button label={t('common.done')} onPress={finish} />}
    >
      <AnsweringContext value={answering}>
        <MonitoringToolbar filter={filter} lastBy={lastBy} onLastBy={setLastBy}>
          {error && <Banner tone="warning" message={describeError(error)} />}
          {lastAnswers && !sheet.layout.cells.some(({ key }) => lastAnswers[key]) && (
            <Banner tone="neutral" message={t('monitorings.noLastAnswers')} />
          )}
        </MonitoringToolbar>
        <FilteredList
          filter={filter}
          rows={groups}
          getItemType={({ kind }) => kind}
          renderRow={(group) => <GroupCard group={group} />}
        />
      </AnsweringContext>
      {camera &&
        (inCamera.question.type === 'photo' ? (
          <PhotoCamera {...camera} onPhoto={(photo) => sheet.addPhoto(inCamera, photo)} />
        ) : (
          <NumberScanner
            {...camera}
            onNumber={(number) => sheet.give(inCamera, number, 'scanned')}
          />
        ))}
    </Screen>
  );
}
