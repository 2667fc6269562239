package app.rinde.offerreader.host

import app.rinde.offerreader.core.bridge.OfferContent
import app.rinde.offerreader.core.bubble.BubbleButton
import app.rinde.offerreader.core.bubble.BubbleView
import app.rinde.offerreader.core.bubble.NoticeKind

/** Encodes [view] as the protocol's `BubbleView`. */
fun encodeBubbleView(view: BubbleView): Map<String, Any?> {
    val fields = when (view) {
        is BubbleView.Idle -> mapOf("type" to "idle", "label" to view.label, "value" to view.value)

        is BubbleView.Notice ->
            mapOf("type" to "notice", "kind" to encodeKind(view.kind), "text" to view.text, "detail" to view.detail)

        is BubbleView.JudgedOffer ->
            mapOf("type" to "offer", "content" to encodeContent(view.content), "isExpanded" to view.isExpanded)
    }
    return fields + ("buttons" to view.buttons.map(::encodeButton))
}

private fun encodeKind(kind: NoticeKind) = when (kind) {
    NoticeKind.UNREADABLE -> "unreadable"
    NoticeKind.CANNOT_SEE -> "cannotSee"
    NoticeKind.SAVING -> "saving"
    NoticeKind.SAVED -> "saved"
    NoticeKind.SAVE_FAILED -> "saveFailed"
}

private fun encodeButton(button: BubbleButton) =
    mapOf("action" to button.action.name.lowercase(), "label" to button.label, "isEnabled" to button.isEnabled)

private fun encodeContent(content: OfferContent) = mapOf(
    "offerId" to content.offerId,
    "verdict" to content.verdict.name.lowercase(),
    "verdictLabel" to content.verdictLabel,
    "net" to content.net,
    "netLabel" to content.netLabel,
    "perKm" to content.perKm,
    "perHour" to content.perHour,
    "reason" to content.reason,
    "fare" to content.fare,
    "breakdown" to content.breakdown.map { mapOf("label" to it.label, "value" to it.value) },
    "speech" to content.speech,
)
