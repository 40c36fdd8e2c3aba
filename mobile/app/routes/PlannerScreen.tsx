import { useNavigation } from '@react-navigation/native';
import { isOffice, routeLengthM } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { Button } from '@/components/buttons/Button';
import { DaySwitcher } from '@/components/dashboard/DaySwitcher';
import { QueryState } from '@/components/data/QueryState';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Row, Stack } from '@/components/layout/Stack';
import { DueStores } from '@/components/routes/DueStores';
import { PlannerMap } from '@/components/routes/PlannerMap';
import { PlanOwnerChip } from '@/components/routes/PlanOwnerChip';
import { RouteList } from '@/components/routes/RouteList';
import { StopPicker } from '@/components/routes/StopPicker';
import { Chip } from '@/components/ui/Chips';
import { Text } from '@/components/ui/Text';
import { useDevice } from '@/context/device';
import { useNotices } from '@/context/notices';
import { useProfile } from '@/context/session';
import { useDiscardGuard } from '@/hooks/core/useDiscardGuard';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { useScreenful } from '@/hooks/core/useScreenful';
import { usePosition, usePositionWatch } from '@/hooks/map/usePosition';
import { useOptimiser } from '@/hooks/routes/useOptimiser';
import { usePlanner } from '@/hooks/routes/usePlanner';
import { useShownDay } from '@/hooks/today/useShownDay';
import { listPlaces } from '@/services/entities/pins';
import { column, space } from '@/styles/theme';
import { formatDistance } from '@/utils/distance';

export function PlannerScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notify } = useNotices();
  const { MapView } = useDevice();
  const { user } = useProfile();
  const { width, height } = useWindowDimensions();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const { mostDrawn, scrollProps } = useScreenful();
  const { day, today, setDay } = useShownDay();
  const [{ id: userId, name }, setOwner] = useState({ id: user.id, name: user.name });
  const [isAdding, setIsAdding] = useState(false);
  const [prefersHere, setPrefersHere] = useState<boolean>();
  const pins = useLocalQuery(listPlaces, userId).data;
  const planner = usePlanner({ userId, day });
  // The map waits for the first plan, so that it opens on its stops and need not move to them.
  const [hasPlan, setHasPlan] = useState(false);
  if (planner.query.data && !hasPlan) setHasPlan(true);
  const unsavedDays = planner.unsaved.length;
  const guard = useDiscardGuard(unsavedDays > 0);
  const optimise = useOptimiser();
  usePositionWatch();
  const position = usePosition();

  const { stops } = planner;
  const here = userId === user.id ? position : null;
  const start = (prefersHere ?? day === today) ? here : null;
  const editing = { stops, onAdd: planner.add, onRemove: planner.remove };
  const isWide = width > height;

  async function save(): Promise<void> {
    await planner.save();
    notify(t('planner.saved'));
    guard.lift();
    navigation.goBack();
  }

  return (
    <Screen
      title={t('planner.title')}
      fill
      footer={
        <Row gap="md">
          <Button
            flex={1}
            kind="secondary"
            icon="route"
            label={t('routes.optimise')}
            disabled={stops.length < 2}
            onPress={() => optimise(stops, start).then(planner.reorder)}
          />
          <Button
            flex={1}
            label={
              unsavedDays > 1 ? t('planner.saveDays', { days: unsavedDays }) : t('common.save')
            }
            disabled={unsavedDays === 0}
            onPress={save}
          />
        </Row>
      }
    >
      <View style={styles.day}>
        <DaySwitcher day={day} today={today} onChange={setDay} />
      </View>
      <View style={[styles.panes, isWide && styles.sideBySide]}>
        {MapView && (
          <Stack flex={isWide ? 7 : 3}>
            {pins && hasPlan && (
              <PlannerMap MapView={MapView} pins={pins} start={start} {...editing} />
            )}
          </Stack>
        )}
        <Stack flex={5}>
          <Animated.ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            {...scrollProps}
            contentContainerStyle={styles.list}
          >
            <Row style={styles.options}>
              {isOffice(user) && <PlanOwnerChip name={name} onChange={setOwner} />}
              <Chip icon="add" label={t('planner.add')} onPress={() => setIsAdding(true)} />
              {here && (
                <Chip
                  role="checkbox"
                  icon={start ? 'check' : 'my-location'}
                  label={t('routes.fromHere')}
                  selected={start !== null}
                  onPress={() => setPrefersHere(!start)}
                />
              )}
            </Row>
            {!planner.query.data && <QueryState query={planner.query} />}
            {planner.query.data && stops.length === 0 && (
              <Text color="muted">{t(MapView ? 'planner.empty' : 'planner.emptyNoMap')}</Text>
            )}
            {stops.length > 0 && (
              <Section
                title={t('routes.total', {
                  count: stops.length,
                  distance: formatDistance(routeLengthM(stops, start)),
                })}
              >
                <RouteList
                  key={`${userId} ${day}`}
                  items={stops}
                  start={start}
                  mostDrawn={mostDrawn}
                  scrollRef={scrollRef}
                  onReorder={planner.reorder}
                  onRemove={({ id }) => planner.remove(id)}
                />
              </Section>
            )}
            {stops.length < mostDrawn && (
              <DueStores planner={planner} mostDrawn={mostDrawn - stops.length} />
            )}
          </Animated.ScrollView>
        </Stack>
      </View>
      {isAdding && <StopPicker userId={userId} {...editing} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  day: { ...column, paddingHorizontal: space.lg, paddingVertical: space.sm },
  panes: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  list: { ...column, gap: space.sm, padding: space.lg, paddingTop: space.xs },
  options: { flexWrap: 'wrap', rowGap: 0 },
});
