// The far end of `inOtherProcess`.
import { type GatewayCall, loadGateway, makeCall } from '../src/production/gateway-module.ts';

const gateway = await loadGateway(process.argv[2] ?? '');

process.on('message', ([id, call]: [string, GatewayCall]) => {
  void Promise.allSettled([makeCall(gateway, call)]).then(([result]) => process.send?.([id, result]));
});
process.on('disconnect', () => process.exit());
process.send?.('loaded');
