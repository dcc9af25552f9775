import { randomUUID } from 'node:crypto';

export function buildCashEntry(overrides = {}) {
  return {
    id: randomUUID(),
    date: '2027-01-07',
    direction: 'in',
    amountMinor: 5_000,
    description: 'Opening balance',
    createdAt: 0,
    ...overrides,
  };
}

export function buildTrip(overrides = {}) {
  return {
    id: randomUUID(),
    date: '2027-01-07',
    start: 'Workshop',
    destination: 'Potsdam',
    purpose: 'Site visit',
    vehicle: 'Van',
    odometerStart: null,
    odometerEnd: null,
    distanceE3: 42_000,
    distanceUnit: 'km',
    createdAt: 0,
    ...overrides,
  };
}
