import Big from 'big.js';

import { getCurrencyScale } from '../currency';
import { HUNDRED_PERCENT_E3, prorateAmount, roundToScale, sumBy, toFraction } from '../decimal';

import type {
  Bracket,
  SelfEmploymentRates,
  SolidarityRates,
  TaxRates,
} from '../records/tax-settings';

/** One line of the working: a rate applied to the slice of an amount that starts at `fromMinor`. */
export interface Charge {
  fromMinor: number;
  baseMinor: number;
  rateE3: number;
  /** The marginal rate at the top of the slice. It equals `rateE3` unless the rate rises. */
  topRateE3: number;
  taxMinor: number;
  /** Set on the parts of the self-employment tax. */
  name?: 'socialSecurity' | 'medicare' | 'additionalMedicare';
}

export interface Levy {
  kind: 'solidarity' | 'class4' | 'selfEmployment' | 'localTax';
  charges: Charge[];
  taxMinor: number;
}

export interface IncomeDeduction {
  kind: 'halfSelfEmployment' | 'standard' | 'businessIncome';
  amountMinor: number;
}

export interface IncomeTax {
  deductions: IncomeDeduction[];
  taxableMinor: number;
  charges: Charge[];
  /** The sum of `charges`, rounded down if the rates say so. It excludes the levies. */
  bracketTaxMinor: number;
  levies: Levy[];
  totalMinor: number;
}

export function applyRate(amountMinor: number, rateE3: number): number {
  return prorateAmount(amountMinor, rateE3, HUNDRED_PERCENT_E3);
}

function sumTax(items: readonly { taxMinor: number }[]): number {
  return sumBy(items, (item) => item.taxMinor);
}

/** Charges `rateE3` on the part of `amountMinor` above `fromMinor`. */
function chargeFlatRate(amountMinor: number, rateE3: number, fromMinor = 0): Charge {
  const baseMinor = Math.max(amountMinor - fromMinor, 0);
  return {
    fromMinor,
    baseMinor,
    rateE3,
    topRateE3: rateE3,
    taxMinor: applyRate(baseMinor, rateE3),
  };
}

function chargeBracket(incomeMinor: number, bracket: Bracket, fromMinor: number): Charge {
  const { upToMinor, rateE3, rateToE3 } = bracket;
  const charge = chargeFlatRate(Math.min(incomeMinor, upToMinor ?? Infinity), rateE3, fromMinor);
  if (upToMinor === null || rateToE3 === null) return charge;

  // The integral of a linear marginal rate: base × rate + rise × base² ÷ (2 × width).
  const base = new Big(charge.baseMinor);
  const riseE3 = rateToE3 - rateE3;
  const widthMinor = upToMinor - fromMinor;
  const progression = base
    .pow(2)
    .times(toFraction(riseE3))
    .div(2 * widthMinor);
  return {
    ...charge,
    topRateE3: rateE3 + prorateAmount(riseE3, charge.baseMinor, widthMinor),
    taxMinor: roundToScale(base.times(toFraction(rateE3)).plus(progression), 0),
  };
}

function chargeBrackets(incomeMinor: number, brackets: readonly Bracket[]): Charge[] {
  return brackets
    .map((bracket, index) =>
      chargeBracket(incomeMinor, bracket, brackets[index - 1]?.upToMinor ?? 0),
    )
    .filter((charge) => charge.baseMinor > 0);
}

function createLevy(kind: Levy['kind'], charges: Charge[]): Levy {
  return {
    kind,
    charges: charges.filter(({ taxMinor }) => taxMinor > 0),
    taxMinor: sumTax(charges),
  };
}

function chargeSolidarity(bracketTaxMinor: number, rates: SolidarityRates | null): Charge[] {
  if (rates === null) return [];
  const fullCharge = chargeFlatRate(bracketTaxMinor, rates.rateE3);
  const phaseInCharge = chargeFlatRate(bracketTaxMinor, rates.phaseInRateE3, rates.freeTaxMinor);
  return [phaseInCharge.taxMinor < fullCharge.taxMinor ? phaseInCharge : fullCharge];
}

function chargeSelfEmployment(
  profitMinor: number,
  rates: SelfEmploymentRates | null,
): { charges: Charge[]; deductibleMinor: number } {
  const earningsMinor = applyRate(profitMinor, rates?.earningsShareE3 ?? 0);
  if (rates === null || earningsMinor < rates.minimumEarningsMinor) {
    return { charges: [], deductibleMinor: 0 };
  }
  const cappedEarningsMinor = Math.min(earningsMinor, rates.wageBaseMinor);
  const baseCharges: Charge[] = [
    { name: 'socialSecurity', ...chargeFlatRate(cappedEarningsMinor, rates.socialSecurityRateE3) },
    { name: 'medicare', ...chargeFlatRate(earningsMinor, rates.medicareRateE3) },
  ];
  const additionalCharge = chargeFlatRate(
    earningsMinor,
    rates.additionalRateE3,
    rates.additionalThresholdMinor,
  );
  return {
    charges: [...baseCharges, { name: 'additionalMedicare', ...additionalCharge }],
    deductibleMinor: prorateAmount(sumTax(baseCharges), 1, 2),
  };
}

/** Returns the deductions from profit, each limited to the income that is left. */
function listIncomeDeductions(
  profitMinor: number,
  halfSelfEmploymentMinor: number,
  { standardDeductionMinor, businessIncomeDeduction }: TaxRates,
): IncomeDeduction[] {
  const adjustedMinor = profitMinor - halfSelfEmploymentMinor;
  const standardMinor = Math.min(standardDeductionMinor, adjustedMinor);
  const remainingMinor = adjustedMinor - standardMinor;
  const businessIncomeMinor =
    businessIncomeDeduction && remainingMinor <= businessIncomeDeduction.limitMinor
      ? applyRate(remainingMinor, businessIncomeDeduction.rateE3)
      : 0;
  const deductions: IncomeDeduction[] = [
    { kind: 'halfSelfEmployment', amountMinor: halfSelfEmploymentMinor },
    { kind: 'standard', amountMinor: standardMinor },
    { kind: 'businessIncome', amountMinor: businessIncomeMinor },
  ];
  return deductions.filter(({ amountMinor }) => amountMinor > 0);
}

/** Returns a sole trader's tax on a full year's profit, with its working. A loss bears none. */
export function calculateIncomeTax(yearProfitMinor: number, rates: TaxRates): IncomeTax {
  const profitMinor = Math.max(yearProfitMinor, 0);
  const selfEmployment = chargeSelfEmployment(profitMinor, rates.selfEmployment);
  const deductions = listIncomeDeductions(profitMinor, selfEmployment.deductibleMinor, rates);
  const taxableMinor = profitMinor - sumBy(deductions, ({ amountMinor }) => amountMinor);

  const charges = chargeBrackets(taxableMinor, rates.incomeBrackets);
  const roundingUnitMinor = rates.roundsTaxDown ? 10 ** getCurrencyScale(rates.currency) : 1;
  const bracketTaxMinor = sumTax(charges) - (sumTax(charges) % roundingUnitMinor);

  const levies = [
    createLevy('solidarity', chargeSolidarity(bracketTaxMinor, rates.solidarity)),
    createLevy('class4', chargeBrackets(profitMinor, rates.class4Brackets ?? [])),
    createLevy('selfEmployment', selfEmployment.charges),
    createLevy('localTax', [chargeFlatRate(profitMinor, rates.localTax?.rateE3 ?? 0)]),
  ].filter(({ taxMinor }) => taxMinor > 0);
  const totalMinor = bracketTaxMinor + sumTax(levies);
  return { deductions, taxableMinor, charges, bracketTaxMinor, levies, totalMinor };
}
