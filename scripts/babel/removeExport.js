/**
 * Babel plugin that removes the export `exportName` and its declaration, since Metro removes no
 * unused export. It throws if the module lacks that export or also uses the value itself.
 */
module.exports = function removeExport(_api, { exportName }) {
  return {
    name: 'remove-export',
    visitor: {
      Program(program) {
        const specifier = program
          .get('body')
          .filter((statement) => statement.isExportNamedDeclaration())
          .flatMap((statement) => statement.get('specifiers'))
          .find(({ node }) => node.exported.name === exportName)
        const binding = specifier && program.scope.getBinding(specifier.node.local.name)
        if (binding?.references !== 1) {
          throw new Error(`${exportName} must be exported and have no other reference`)
        }
        specifier.remove()
        binding.path.remove()
      },
    },
  }
}
