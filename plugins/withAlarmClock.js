const { withMainApplication } = require('expo/config-plugins');
const addLines = require('./addLines');

const APP_PROCESS = 'app.seeti.alarmclock.AppProcess';
const RETURN_IF_LOCKED = `if (${APP_PROCESS}.isForLockedRing) return`;

/** MainApplication runs in every process, also the one in which `modules/alarm-clock` rings. */
module.exports = (config) =>
  withMainApplication(config, (mod) => {
    addLines(mod, 'create', /super\.onCreate\(\)/, [
      RETURN_IF_LOCKED,
      `${APP_PROCESS}.stayAwakeToStart(this)`,
    ]);
    return addLines(mod, 'configuration', /super\.onConfigurationChanged\(/, [RETURN_IF_LOCKED]);
  });
