package app.rinde.offerreader.host

/** Answers each `HostRequest` line on standard input with one `HostResponse` line. See `../protocol.ts`. */
fun main() {
    val host = ReaderHost()
    for (line in generateSequence(::readlnOrNull)) {
        println(formatJson(host.handleRequest(parseJson(line) as Map<*, *>)))
    }
}
