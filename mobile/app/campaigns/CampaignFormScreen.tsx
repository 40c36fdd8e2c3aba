import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { campaignSchema } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MONITORINGS, TERRITORIES } from '@/components/dialogs/pickerSources';
import { DayField } from '@/components/form/DayField';
import { FormScreen } from '@/components/form/FormScreen';
import { ManyPickerField } from '@/components/form/ManyPickerField';
import { TextField } from '@/components/form/TextField';
import { WithRecord } from '@/components/form/WithRecord';
import { useProfile, useSession } from '@/context/session';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { useToday } from '@/hooks/core/useToday';
import {
  deleteCampaign,
  findCampaign,
  saveCampaign,
  type CampaignDetail,
} from '@/services/entities/campaigns';
import { addDays } from '@/utils/days';

const USUAL_DAYS = 28;

const schema = campaignSchema
  .omit({ id: true, updatedAt: true })
  .extend({ territoryIds: campaignSchema.shape.territoryIds.unwrap().min(1) });

export function CampaignFormScreen({
  route,
}: StaticScreenProps<{ id: string } | undefined>): ReactNode {
  return (
    <WithRecord id={route.params?.id} find={findCampaign}>
      {(campaign) => <CampaignForm campaign={campaign} />}
    </WithRecord>
  );
}

function CampaignForm({ campaign }: { campaign: CampaignDetail | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useSession();
  const { territoryIds } = useProfile().user;
  const today = useToday();
  const form = useSchemaForm(
    schema,
    campaign
      ? { ...campaign, monitoringIds: campaign.monitorings.map(({ id }) => id) }
      : {
          name: '',
          start: today,
          end: addDays(today, USUAL_DAYS - 1),
          territoryIds,
          monitoringIds: [],
        },
  );
  const { control } = form;
  return (
    <FormScreen
      title={t(campaign ? 'campaigns.edit' : 'campaigns.new')}
      form={form}
      onSave={(values) => saveCampaign(store, campaign?.id, values)}
      deletion={
        campaign && {
          name: campaign.name,
          message: t('campaigns.deleteMessage'),
          onDelete: () => deleteCampaign(store, campaign),
          onDeleted: () => navigation.dispatch(StackActions.pop(2)),
        }
      }
    >
      <TextField control={control} name="name" label={t('campaigns.name')} />
      <DayField control={control} name="start" label={t('campaigns.start')} />
      <DayField control={control} name="end" label={t('campaigns.end')} />
      <ManyPickerField
        control={control}
        name="territoryIds"
        label={t('territories.title')}
        addLabel={t('campaigns.addTerritories')}
        hint={t('campaigns.territoriesHint')}
        source={TERRITORIES}
      />
      <ManyPickerField
        control={control}
        name="monitoringIds"
        label={t('monitorings.title')}
        addLabel={t('campaigns.addMonitorings')}
        hint={t('campaigns.monitoringsHint')}
        source={MONITORINGS}
      />
    </FormScreen>
  );
}
