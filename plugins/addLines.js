const { CodeGenerator } = require('expo/config-plugins');

/** Puts lines after `anchor` in a mod's source file, once. It throws if the anchor is gone. */
module.exports = (mod, tag, anchor, lines) => {
  mod.modResults.contents = CodeGenerator.mergeContents({
    src: mod.modResults.contents,
    newSrc: lines.map((line) => `    ${line}`).join('\n'),
    tag: `seeti-${tag}`,
    anchor,
    offset: 1,
    comment: '    //',
  }).contents;
  return mod;
};
