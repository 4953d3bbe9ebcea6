// Loaded into the server with --require, so that tests can move its clock while the product has no way to.
const RealDate = Date;
let offsetMs = Number(process.env.CLOCK_OFFSET_MS ?? 0);

function now() {
  return RealDate.now() + offsetMs;
}

globalThis.Date = new Proxy(RealDate, {
  construct: (target, args, newTarget) => Reflect.construct(target, args.length > 0 ? args : [now()], newTarget),
  get: (target, name) => (name === 'now' ? now : Reflect.get(target, name)),
});

process.on('message', (message) => {
  offsetMs = message.offsetMs;
  process.send('moved');
});
// The test run has ended without stopping us.
process.on('disconnect', () => process.exit());
process.channel.unref();
