package app.rinde.offerreader.host

// Neither the JDK nor Kotlin's standard library reads JSON, and the host builds without Maven.

private val TOKEN = Regex(""""(?:[^"\\]++|\\.)*+"|[\[\]{}]|[\w.+-]+""")
private val ESCAPE_SEQUENCE = Regex("""\\(u....|.)""")
private val CHARACTER_TO_ESCAPE = Regex("""["\\\x00-\x1f]""")
private val CONTROL_CHARACTERS = mapOf("n" to "\n", "r" to "\r", "t" to "\t", "b" to "\b", "f" to "\u000c")

/** Parses the output of `JSON.stringify` into maps, lists and primitives. It does not validate [json]. */
fun parseJson(json: String): Any? = parseValue(ArrayDeque(TOKEN.findAll(json).map { it.value }.toList()))

fun formatJson(value: Any?): String = when (value) {
    is Map<*, *> -> value.entries.joinToString(",", "{", "}") { "${formatJson(it.key)}:${formatJson(it.value)}" }
    is List<*> -> value.joinToString(",", "[", "]", transform = ::formatJson)
    is String -> "\"${value.replace(CHARACTER_TO_ESCAPE) { "\\u%04x".format(it.value.single().code) }}\""
    else -> value.toString()
}

private fun parseValue(tokens: ArrayDeque<String>): Any? = when (val token = tokens.removeFirst()) {
    "{" -> parseValuesUntil("}", tokens).chunked(2).associate { (key, value) -> key to value }
    "[" -> parseValuesUntil("]", tokens)
    "true", "false" -> token.toBoolean()
    "null" -> null
    else -> if (token.startsWith('"')) unescapeString(token.removeSurrounding("\"")) else token.toDouble()
}

private fun parseValuesUntil(closingToken: String, tokens: ArrayDeque<String>): List<Any?> = buildList {
    while (tokens.first() != closingToken) add(parseValue(tokens))
    tokens.removeFirst()
}

private fun unescapeString(text: String): String = text.replace(ESCAPE_SEQUENCE) { match ->
    val sequence = match.groupValues[1]
    if (sequence.length > 1) Char(sequence.drop(1).toInt(16)).toString() else CONTROL_CHARACTERS[sequence] ?: sequence
}
