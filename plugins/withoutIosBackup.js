const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH_RETURN = '    return super.application(application, didFinishLaunchingWithOptions:';

const EXCLUDE_DOCUMENTS = `    if var documentsURL = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try? documentsURL.setResourceValues(resourceValues)
    }

`;

/** Keeps the document directory, which holds ID images until they are uploaded, out of iOS backups. */
module.exports = function withoutIosBackup(config) {
  return withAppDelegate(config, (modConfig) => {
    const appDelegate = modConfig.modResults;
    if (appDelegate.contents.includes(EXCLUDE_DOCUMENTS)) return modConfig;
    if (!appDelegate.contents.includes(LAUNCH_RETURN)) {
      throw new Error(`${appDelegate.path} does not contain "${LAUNCH_RETURN.trim()}".`);
    }
    appDelegate.contents = appDelegate.contents.replace(
      LAUNCH_RETURN,
      EXCLUDE_DOCUMENTS + LAUNCH_RETURN,
    );
    return modConfig;
  });
};
