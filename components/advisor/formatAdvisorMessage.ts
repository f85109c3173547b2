import type { AdvisorMessage } from '@/api/assistant';
import type { Localizer } from '@/i18n/localizer';

/** The API guarantees the parameters that a key's text names; the others are formatted and left unused. */
export function formatAdvisorMessage({ key, parameters }: AdvisorMessage, { t, format }: Localizer): string {
  const { implementKind, size = 0, sizeUnit, unit, hp, requiredHp } = parameters;
  const formatLitres = (litres = 0): string => format.number(litres, 1);
  const formatPaise = (paise = 0): string => format.rupees(paise);
  return t(`advisor.messages.${key}`, {
    hp,
    requiredHp,
    taskCount: parameters.count,
    implement: implementKind && t(`terms.implementKinds.${implementKind}`),
    size: sizeUnit && t(`advisor.sizes.${sizeUnit}`, { size: format.decimal(String(size)) }),
    perUnit: unit && t(`advisor.perUnit.${unit}`),
    litresPerHour: formatLitres(parameters.litresPerHour),
    expectedLitresPerHour: formatLitres(parameters.expectedLitresPerHour),
    litresPerAcre: formatLitres(parameters.litresPerAcre),
    cost: formatPaise(parameters.costPaise),
    rate: formatPaise(parameters.ratePaise),
    dieselPrice: formatPaise(parameters.dieselPricePaise),
    dailyWage: formatPaise(parameters.dailyWagePaise),
  });
}
