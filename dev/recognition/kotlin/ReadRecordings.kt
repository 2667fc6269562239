package app.rinde.offerreader.recognition

import app.rinde.offerreader.core.Box
import app.rinde.offerreader.core.Offer
import app.rinde.offerreader.core.TextLine
import app.rinde.offerreader.core.card.CardReader
import app.rinde.offerreader.core.tracking.OfferTracker
import app.rinde.offerreader.core.tracking.Sighting

/** Reads the records that read-recordings.ts writes to standard input, and prints a JSON line for each recording. */
fun main() {
    for (header in generateSequence(::readlnOrNull)) {
        val (minFarePesos, maxFarePesos, frameCount) = header.split('\t')
        val reader = CardReader(minFarePesos.toDouble()..maxFarePesos.toDouble())
        val tracker = OfferTracker()
        val sightings = List(frameCount.toInt()) {
            val (timeMs, lineCount) = readln().split('\t')
            val lines = List(lineCount.toInt()) { parseTextLine(readln()) }
            tracker.track(reader.read(lines), timeMs.toLong())
        }
        val offers = sightings.filterIsInstance<Sighting.NewOffer>().joinToString(",") { formatOffer(it.offer) }
        println("""{"offers":[$offers],"unreadable":${Sighting.NewUnreadable in sightings}}""")
    }
}

private fun parseTextLine(record: String): TextLine {
    val (left, top, right, bottom, text) = record.split('\t')
    return TextLine(text, Box(left.toInt(), top.toInt(), right.toInt(), bottom.toInt()))
}

private fun formatOffer(offer: Offer): String =
    offer.toEventBody().entries.joinToString(",", "{", "}") { (key, value) ->
        if (value is String) """"$key":"$value"""" else """"$key":$value"""
    }
