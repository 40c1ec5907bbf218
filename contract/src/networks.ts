import { type AmountRange, naira } from './money.ts';

export const NETWORKS = ['MTN', 'Airtel', 'Glo', '9mobile'] as const;
export type Network = (typeof NETWORKS)[number];

/** A number to recharge. Without a network, the server goes by the one it remembers, then by the prefix. */
export interface Line {
  phone: string;
  network?: Network;
}

export const AIRTIME_RANGE: AmountRange = { minKobo: naira(50), maxKobo: naira(50_000) };

export const NETWORK_REQUIRED = 'We can’t tell this number’s network. Pick it to continue.';

const PREFIXES: Record<Network, string> = {
  MTN: '07025 07026 0703 0704 0706 0707 0803 0806 0810 0813 0814 0816 0903 0906 0910 0913 0916',
  Airtel: '0701 0708 0802 0808 0812 0901 0902 0904 0907 0911 0912',
  Glo: '0705 0805 0807 0811 0815 0905 0915',
  '9mobile': '0809 0817 0818 0908 0909',
};

const LONGEST_FIRST = NETWORKS.flatMap((network) =>
  PREFIXES[network].split(' ').map((prefix) => ({ prefix, network })),
).sort((one, other) => other.prefix.length - one.prefix.length);

/** The network that issued a number, from as much of it as has been typed, in any usual spelling. */
export function detectNetwork(typed: string): Network | undefined {
  const local = typed
    .normalize('NFKC')
    .replace(/[^\d+]/g, '')
    .replace(/^((\+|00)?234)?0?/, '0');
  return LONGEST_FIRST.find(({ prefix }) => local.startsWith(prefix))?.network;
}
