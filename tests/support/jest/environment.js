const { TestEnvironment } = require('jest-environment-node');

const WORKER_VARIABLES = process.env;

/** Jest's Node environment, with what a test file needs to use the packages in sharePackages.js. */
module.exports = class extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.requireInWorker = require;
    // `instanceof` must accept an instance of these classes on both sides of the sandbox.
    for (const workerClass of [Date, Error, Promise]) {
      Object.setPrototypeOf(this.global[workerClass.name].prototype, workerClass.prototype);
      this.global[workerClass.name] = workerClass;
    }
  }

  async setup() {
    await super.setup();
    // The packages must see the variables that the test file sets.
    process.env = this.global.process.env;
  }

  async teardown() {
    process.env = WORKER_VARIABLES;
    await super.teardown();
  }
};
