/** Neither character occurs in an eld n-gram or in an encoded score. */
const NGRAM_SEPARATOR = '`'
const GROUP_SEPARATOR = '\uffff'

/** The expression that rebuilds the table. N-grams with equal scores share one object. */
const DECODER_SOURCE = `(function (ngramGroupsJson, scoreGroupsText) {
  var table = {}
  var scoreGroups = scoreGroupsText.split('${GROUP_SEPARATOR}')
  JSON.parse(ngramGroupsJson).forEach(function (ngramGroup, groupIndex) {
    var scores = {}
    var scoreGroup = scoreGroups[groupIndex]
    for (var index = 0; index < scoreGroup.length; index++) {
      var codeUnit = scoreGroup.charCodeAt(index)
      scores[codeUnit >> 8] = codeUnit & 0xff
    }
    ngramGroup.split('${NGRAM_SEPARATOR}').forEach(function (ngram) {
      table[ngram] = scores
    })
  })
  return table
})(%%ngramGroupsJson%%, %%scoreGroupsText%%)`

/** Encodes each `languageIndex: score` property as the high and low byte of a UTF-16 code unit. */
function encodeScores(objectNode) {
  const codeUnits = objectNode.properties.map(({ key, value }) => (key.value << 8) | value.value)
  return String.fromCharCode(...codeUnits)
}

function groupNgramsByScores(tableNode) {
  const ngramsByScores = new Map()
  for (const { key, value } of tableNode.properties) {
    const scores = encodeScores(value)
    if (!ngramsByScores.has(scores)) ngramsByScores.set(scores, [])
    ngramsByScores.get(scores).push(key.name ?? key.value)
  }
  return ngramsByScores
}

/** Hermes stores a string with two bytes per character unless all of it is ASCII. */
function serializeAsciiJson(value) {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`
  )
}

/**
 * Babel plugin that replaces eld's `ngrams` object literal, which Hermes compiles to instructions
 * for every entry, with two strings and a decoder that returns an equal table.
 */
module.exports = function packNgrams({ template, types }) {
  return {
    name: 'pack-ngrams',
    visitor: {
      ObjectProperty({ node }) {
        if (node.key.name !== 'ngrams' || !types.isObjectExpression(node.value)) return
        const ngramsByScores = groupNgramsByScores(node.value)
        const ngramGroups = [...ngramsByScores.values()].map((group) => group.join(NGRAM_SEPARATOR))
        node.value = template.expression(DECODER_SOURCE)({
          ngramGroupsJson: types.stringLiteral(serializeAsciiJson(ngramGroups)),
          scoreGroupsText: types.stringLiteral([...ngramsByScores.keys()].join(GROUP_SEPARATOR)),
        })
      },
    },
  }
}
