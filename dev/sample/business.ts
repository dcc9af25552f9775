import { PROFILE_ID, type Profile } from '@/domain/records/profile';

import type { CatalogItem } from '@/domain/records/catalog-item';
import type { Client } from '@/domain/records/client';

export const PROFILE: Profile = {
  id: PROFILE_ID,
  name: 'Lindner Woodwork',
  address: { street: 'Werkstraße 4', postcode: '10115', city: 'Berlin', country: 'DE' },
  email: 'hello@lindner.example',
  phone: '+49 30 23125 100',
  taxId: '30/123/45678',
  vatId: 'DE123456789',
  printsTaxId: true,
  accountHolder: '',
  iban: 'DE89370400440532013000',
  bic: 'COBADEFFXXX',
  paymentDetails: '',
  currency: 'EUR',
  language: 'en',
  taxMode: 'regular',
  defaultVatRateE3: 19_000,
  exemptionNote: 'No VAT is charged under the small-business exemption (§ 19 UStG).',
  vatBasis: 'paid',
  vatPeriod: 'quarter',
  taxYearStart: '01-01',
  paymentTermDays: 14,
  numberPattern: '{YYYY}-{seq:4}',
  numberStarts: [],
  documentStyle: {
    template: 'letterhead',
    accentColor: '#1563C7',
    paperSize: 'a4',
    logoFileId: null,
  },
};

function buildClient(
  name: string,
  [street, postcode, city, country = 'DE']: [string, string, string, string?],
  overrides: Partial<Client> = {},
): Client {
  return {
    id: crypto.randomUUID(),
    name,
    address: { street, postcode, city, country },
    email: '',
    phone: '',
    taxId: '',
    vatId: '',
    language: null,
    currency: null,
    paymentTermDays: null,
    taxTreatment: null,
    createdAt: 0,
    archivedAt: null,
    ...overrides,
  };
}

export const CLIENTS = {
  architects: buildClient('Nordlicht Architects', ['Torstraße 118', '10119', 'Berlin'], {
    email: 'accounts@nordlicht.example',
    phone: '+49 30 23125 210',
  }),
  cafe: buildClient('Café Morgenrot', ['Kastanienallee 21', '10435', 'Berlin'], {
    email: 'hallo@morgenrot.example',
    language: 'de',
  }),
  hotel: buildClient('Hotel Havelblick GmbH', ['Uferweg 7', '14467', 'Potsdam'], {
    email: 'invoices@havelblick.example',
    paymentTermDays: 30,
  }),
  bookshop: buildClient('Paper & Pine Bookshop', ['Bergmannstraße 52', '10961', 'Berlin'], {
    email: 'shop@paperandpine.example',
  }),
  landlord: buildClient('Spreebogen Property Management', ['Alt-Moabit 90', '10559', 'Berlin'], {
    email: 'payables@spreebogen.example',
  }),
  family: buildClient('Amira Okafor', ['Lindenhof 3', '12555', 'Berlin'], {
    phone: '+49 30 23125 377',
  }),
  gallery: buildClient(
    'Galerie Van Dijk B.V.',
    ['Keizersgracht 410', '1016 GC', 'Amsterdam', 'NL'],
    { email: 'finance@vandijk.example', vatId: 'NL123456789B01', taxTreatment: 'reverse_charge' },
  ),
  studio: buildClient('Alder Street Studio', ['210 Alder Street', '97204', 'Portland, OR', 'US'], {
    email: 'ap@alderstreet.example',
    currency: 'USD',
    taxTreatment: 'outside_scope',
  }),
};

function buildItem(name: string, unit: string, price: number, vatRateE3 = 19_000): CatalogItem {
  return { id: crypto.randomUUID(), name, unit, unitPriceE4: Math.round(price * 1e4), vatRateE3 };
}

export const CATALOG = {
  workshop: buildItem('Workshop labour', 'h', 68),
  fitting: buildItem('On-site fitting', 'h', 74),
  design: buildItem('Design and drawings', 'h', 85),
  shelf: buildItem('Oak shelf, oiled', 'm', 96.5),
  worktop: buildItem('Walnut worktop', 'm²', 410),
  door: buildItem('Cabinet door, painted', 'pcs', 145),
  delivery: buildItem('Delivery within Berlin', 'trip', 45),
  guide: buildItem('Wood care guide, printed', 'pcs', 12.5, 7_000),
};
