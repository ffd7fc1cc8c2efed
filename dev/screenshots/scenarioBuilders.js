const EMPTY_PAGE = { items: [], nextCursor: null };

/** Returns an `interact` function that presses each label in order. */
function pressInOrder(...labels) {
  return async (driver) => {
    for (const label of labels) await driver.pressControl(label);
  };
}

/**
 * Returns the scenario `base` and one scenario per state. A state is an `interact` function or an
 * object of scenario properties.
 */
function createScenarios(base, states = {}) {
  return [
    base,
    ...Object.entries(states).map(([stateName, state]) => ({
      ...base,
      name: `${base.name}-${stateName}`,
      ...(typeof state === 'function' ? { interact: state } : state),
    })),
  ];
}

/** The states of a screen whose content comes from `apiPath`, a regular expression. */
function createDetailStates(apiPath) {
  return {
    loading: { prepare: (driver) => driver.delayResponse(apiPath) },
    error: {
      prepare: (driver) => driver.replaceResponse(apiPath, { code: 'internal_error' }, 500),
      interact: (driver) => driver.waitForText('states.errorTitle'),
    },
    'long-names': { prepare: (driver) => driver.lengthenNames() },
    offline: (driver) => driver.disconnectNetwork(),
  };
}

function createListStates(apiPath) {
  return {
    ...createDetailStates(apiPath),
    empty: { prepare: (driver) => driver.replaceResponse(apiPath, EMPTY_PAGE) },
  };
}

function createDeniedState(...labels) {
  return {
    prepare: ({ page }) => page.addInitScript(() => localStorage.setItem('denyPermissions', '1')),
    interact: pressInOrder(...labels),
  };
}

const scrollToEnd = (driver) => driver.scrollToEnd();

module.exports = {
  createDeniedState,
  createDetailStates,
  createListStates,
  createScenarios,
  pressInOrder,
  scrollToEnd,
};
