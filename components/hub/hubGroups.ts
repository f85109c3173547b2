import type { IllustrationName } from '@/components/common/illustrations';
import type { HubSummary } from '@/db/reports/hub';
import type { Localizer } from '@/i18n/localizer';

type HubRoute =
  | 'Fleet'
  | 'Drivers'
  | 'Fuel'
  | 'Maintenance'
  | 'Expenses'
  | 'Contracts'
  | 'CreditDossier'
  | 'Reports'
  | 'CollectionList'
  | 'WorkTimer'
  | 'Scanner'
  | 'VoiceLog'
  | 'Advisor'
  | 'Audit';

export interface HubTileContent {
  route: HubRoute;
  illustration: IllustrationName;
  title: string;
  status: string;
  needsAttention?: boolean;
}

interface HubGroup {
  title: string;
  tiles: HubTileContent[];
}

function describeDriverStatus(
  { driverCount, owedToDriversPaise }: HubSummary,
  { t, format }: Localizer,
): string {
  if (owedToDriversPaise > 0) return t('hub.youOwe', { amount: format.rupees(owedToDriversPaise) });
  return driverCount > 0 ? t('hub.drivers', { count: driverCount }) : t('hub.addDriver');
}

function describeTimerStatus({ timer }: HubSummary, { t }: Localizer): string {
  if (!timer) return t('hub.timerIdle');
  return t(timer.runningSince === null ? 'timer.paused' : 'timer.running');
}

function buildFleetTiles(summary: HubSummary, localizer: Localizer): HubTileContent[] {
  const { t, format } = localizer;
  const { tractorCount, fuelAlertCount, dueTaskCount, monthTotals } = summary;
  return [
    {
      route: 'Fleet',
      illustration: 'tractor',
      title: t('fleet.title'),
      status: tractorCount > 0 ? t('hub.tractors', { count: tractorCount }) : t('hub.addTractor'),
    },
    {
      route: 'Drivers',
      illustration: 'driver',
      title: t('drivers.title'),
      status: describeDriverStatus(summary, localizer),
    },
    {
      route: 'Fuel',
      illustration: 'fuel',
      title: t('fuel.title'),
      status:
        fuelAlertCount > 0
          ? t('hub.alerts', { count: fuelAlertCount })
          : t('hub.thisMonth', { amount: format.rupees(monthTotals.costsByCategory.diesel) }),
      needsAttention: fuelAlertCount > 0,
    },
    {
      route: 'Maintenance',
      illustration: 'tools',
      title: t('maintenance.title'),
      status: dueTaskCount > 0 ? t('hub.dueTasks', { count: dueTaskCount }) : t('hub.nothingDue'),
      needsAttention: dueTaskCount > 0,
    },
  ];
}

function buildFinanceTiles(summary: HubSummary, { t, format }: Localizer): HubTileContent[] {
  const { activeContractCount, creditScore } = summary;
  const { costsPaise, netProfitPaise } = summary.monthTotals;
  return [
    {
      route: 'Expenses',
      illustration: 'receipt',
      title: t('expenses.title'),
      status: t('hub.thisMonth', { amount: format.rupees(costsPaise) }),
    },
    {
      route: 'Contracts',
      illustration: 'handshake',
      title: t('contracts.title'),
      status:
        activeContractCount > 0
          ? t('hub.activeContracts', { count: activeContractCount })
          : t('hub.noContracts'),
    },
    {
      route: 'CreditDossier',
      illustration: 'bank',
      title: t('credit.title'),
      status: creditScore === null ? t('hub.needsHistory') : t('hub.score', { score: creditScore }),
    },
    {
      route: 'Reports',
      illustration: 'chart',
      title: t('reports.title'),
      status: t(netProfitPaise < 0 ? 'hub.loss' : 'hub.profit', {
        amount: format.rupees(Math.abs(netProfitPaise)),
      }),
    },
  ];
}

function buildToolTiles(summary: HubSummary, isOnline: boolean, localizer: Localizer): HubTileContent[] {
  const { t, format } = localizer;
  const { outstandingPaise, timer, fleetScore } = summary;
  const offlineStatus = isOnline ? null : t('assistant.offline.title');
  return [
    {
      route: 'CollectionList',
      illustration: 'money',
      title: t('reminders.collection.title'),
      status:
        outstandingPaise > 0
          ? t('hub.toCollect', { amount: format.rupees(outstandingPaise) })
          : t('home.nobodyOwes'),
    },
    {
      route: 'WorkTimer',
      illustration: 'stopwatch',
      title: t('timer.title'),
      status: describeTimerStatus(summary, localizer),
      needsAttention: timer !== null,
    },
    {
      route: 'Scanner',
      illustration: 'camera',
      title: t('scanner.title'),
      status: offlineStatus ?? t('scanner.status'),
    },
    { route: 'VoiceLog', illustration: 'microphone', title: t('voice.title'), status: t('voice.status') },
    {
      route: 'Advisor',
      illustration: 'bulb',
      title: t('advisor.title'),
      status: offlineStatus ?? t('advisor.status'),
    },
    {
      route: 'Audit',
      illustration: 'clipboard',
      title: t('audit.title'),
      status:
        offlineStatus ?? (fleetScore === null ? t('audit.status') : t('hub.score', { score: fleetScore })),
    },
  ];
}

export function buildHubGroups(summary: HubSummary, isOnline: boolean, localizer: Localizer): HubGroup[] {
  const { t } = localizer;
  return [
    { title: t('hub.groups.fleet'), tiles: buildFleetTiles(summary, localizer) },
    { title: t('hub.groups.finance'), tiles: buildFinanceTiles(summary, localizer) },
    { title: t('hub.groups.tools'), tiles: buildToolTiles(summary, isOnline, localizer) },
  ];
}
