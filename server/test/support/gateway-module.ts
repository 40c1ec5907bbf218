import { fakeGateway } from '../../dev/gateway/fake.ts';
import { openRecords } from '../../dev/records.ts';
import { systemClock } from '../../src/production/entry.ts';

/** The fake as a `GATEWAY_MODULE`. Its switches come from `GATEWAY_SWITCHES`, as JSON. */
const gateway = fakeGateway(await openRecords(process.env.DATABASE_URL), systemClock);
Object.assign(gateway.switches, JSON.parse(process.env.GATEWAY_SWITCHES ?? '{}'));

export default gateway;
