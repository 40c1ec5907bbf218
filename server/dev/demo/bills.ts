import { BILL_RANGE } from '@faaji/contract/bills';
import { naira } from '@faaji/contract/money';
import type { Context } from '../../src/core/context.ts';
import { demoId } from './stores.ts';

const POWER_COMPANIES = [
  { code: 'imole', name: 'Imole Power', area: 'Lagos Mainland and Ikeja' },
  { code: 'erekusu', name: 'Erekusu Electric', area: 'Lagos Island and Lekki' },
  { code: 'haske', name: 'Haske Energy', area: 'Abuja, Kaduna and Kano' },
  { code: 'ihe', name: 'Ihe Electric', area: 'Enugu and the South East' },
  { code: 'mangrove', name: 'Mangrove Power', area: 'Port Harcourt and the Delta' },
];

const INTERNET_PROVIDERS = [
  {
    biller: { code: 'okun-fibre', name: 'Okun Fibre', area: 'Home fibre in Lagos' },
    plans: [
      { code: 'home-20', name: '20 Mbps unlimited, 30 days', priceKobo: naira(15_000) },
      { code: 'home-50', name: '50 Mbps unlimited, 30 days', priceKobo: naira(24_500) },
      { code: 'home-100', name: '100 Mbps unlimited, 30 days', priceKobo: naira(39_000) },
    ],
  },
  {
    biller: { code: 'kiakia', name: 'Kiakia 4G', area: 'Routers and MiFi, nationwide' },
    plans: [
      { code: '2gb', name: '2 GB, 2 days', priceKobo: naira(1000) },
      { code: '7gb', name: '7 GB, 7 days', priceKobo: naira(3000) },
      { code: '25gb', name: '25 GB, 30 days', priceKobo: naira(9000) },
      { code: '80gb', name: '80 GB, 30 days', priceKobo: naira(20_000) },
    ],
  },
  {
    biller: { code: 'tauraro', name: 'Tauraro Broadband', area: 'Abuja and the North' },
    plans: [
      { code: 'nights', name: 'Nights and weekends, 30 days', priceKobo: naira(7500) },
      { code: 'always', name: 'Always on, 30 days', priceKobo: naira(18_000) },
    ],
  },
];

const billerId = (code: string) => demoId(`biller ${code}`);

export async function loadBillers(ctx: Context): Promise<void> {
  const electricity = POWER_COMPANIES.flatMap((company) =>
    (['prepaid', 'postpaid'] as const).map((service) => ({
      ...company,
      code: `${company.code}-${service}`,
      service,
      minKobo: naira(500),
      maxKobo: naira(500_000),
    })),
  );
  const internet = INTERNET_PROVIDERS.map(({ biller }) => ({
    ...biller,
    ...BILL_RANGE,
    service: 'internet' as const,
  }));
  const allPlans = INTERNET_PROVIDERS.flatMap(({ biller: { code }, plans }) =>
    plans.map((plan) => ({ ...plan, id: demoId(`plan ${code} ${plan.code}`), billerId: billerId(code) })),
  );

  await ctx.db
    .insertInto('billers')
    .values([...electricity, ...internet].map((biller) => ({ ...biller, id: billerId(biller.code) })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await ctx.db
    .insertInto('billerPlans')
    .values(allPlans)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
