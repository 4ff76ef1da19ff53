// Keeps the Documents folder, which holds the database, settings and photos, out of iOS backups.
const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// Set at every launch, because some file operations reset the flag.
const EXCLUDE_DOCUMENTS = `    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }`;

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    // This throws if a later template lacks the line, so the exclusion cannot lapse unnoticed.
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      tag: 'figshelf-no-backup',
      comment: '    //',
    }).contents;
    return mod;
  });
