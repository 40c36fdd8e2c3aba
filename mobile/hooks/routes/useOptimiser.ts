import { Refusal, type Place, type Point } from '@shelfround/domain';
import { useTranslation } from 'react-i18next';
import { useNotices } from '@/context/notices';
import { useSession } from '@/context/session';
import { Unreachable } from '@/services/core/http';
import { optimiseStops } from '@/services/entities/routes';
import { formatDistance } from '@/utils/distance';

type Optimise = <T extends Place>(stops: readonly T[], start: Point | null) => Promise<T[]>;

/** Gives the stops in a shorter order and says what that saved. With no reply it refuses. */
export function useOptimiser(): Optimise {
  const { t } = useTranslation();
  const { api } = useSession();
  const { notify } = useNotices();
  return async (stops, start) => {
    try {
      const { stops: ordered, savedM } = await optimiseStops(api, stops, start);
      notify(
        savedM > 0
          ? t('routes.shortened', { distance: formatDistance(savedM) })
          : t('routes.shortest'),
      );
      return ordered;
    } catch (error) {
      throw error instanceof Unreachable ? new Refusal('no_route', t('routes.noReply')) : error;
    }
  };
}
