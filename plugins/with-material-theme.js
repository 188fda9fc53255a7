const { AndroidConfig, withAndroidColorsNight, withAndroidStyles } = require('expo/config-plugins');

/** The Material date and time pickers need a Material 3 app theme and a primary color for night. */
module.exports = function withMaterialTheme(config, { nightPrimaryColor }) {
  const themedConfig = withAndroidStyles(config, (mod) => {
    const appTheme = mod.modResults.resources.style.find(({ $ }) => $.name === 'AppTheme');
    appTheme.$.parent = 'Theme.Material3.DayNight.NoActionBar';
    return mod;
  });
  return withAndroidColorsNight(themedConfig, (mod) => {
    mod.modResults = AndroidConfig.Colors.assignColorValue(mod.modResults, {
      name: 'colorPrimary',
      value: nightPrimaryColor,
    });
    return mod;
  });
};
