const icons = require('@mdi/js');

/**
 * Replaces each icon imported from @mdi/js with its path. The whole set, as a module or as a font,
 * weighs more than the rest of the app, and Metro would bundle all of it.
 */
module.exports = ({ types }) => ({
  visitor: {
    Program(program) {
      for (const statement of program.get('body')) {
        if (!statement.isImportDeclaration() || statement.node.source.value !== '@mdi/js') continue;
        const constants = statement.node.specifiers.map(({ local, imported }) => {
          const path = icons[imported?.name];
          if (!path) throw statement.buildCodeFrameError(`${local.name} is not an icon's name`);
          return types.variableDeclarator(local, types.stringLiteral(path));
        });
        statement.remove();
        program.unshiftContainer('body', types.variableDeclaration('const', constants));
      }
      program.scope.crawl();
    },
  },
});
