const path = require('node:path');

/** A sound becomes its file name, so that tests can tell which one was played. */
module.exports = { process: (_source, file) => ({ code: `module.exports = ${JSON.stringify(path.basename(file))};` }) };
