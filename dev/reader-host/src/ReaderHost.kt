package app.rinde.offerreader.host

import app.rinde.offerreader.core.Box
import app.rinde.offerreader.core.Size
import app.rinde.offerreader.core.TextLine
import app.rinde.offerreader.core.bridge.BridgeObject
import app.rinde.offerreader.core.bridge.CaptureConfig
import app.rinde.offerreader.core.bridge.EventSink
import app.rinde.offerreader.core.bridge.OfferContent
import app.rinde.offerreader.core.bridge.SessionStatus
import app.rinde.offerreader.core.bridge.decodeOffer
import app.rinde.offerreader.core.bubble.BubbleAction
import app.rinde.offerreader.core.bubble.Point
import app.rinde.offerreader.core.capture.CapturePipeline
import app.rinde.offerreader.core.capture.CaptureRequest
import app.rinde.offerreader.core.capture.CaptureStateMachine

/** Forwards the test drive's commands to the core, as the Android shell does on a phone. */
class ReaderHost {
    private val phone = SimulatedPhone()
    private val capture = CaptureStateMachine(onStartFailure = { throw it })

    fun handleRequest(request: Map<*, *>): Map<String, Any?> {
        phone.scheduler.advanceTo((request["nowMs"] as Double).toLong())
        runCommand(request["command"] as Map<*, *>)
        return phone.takeResponse()
    }

    private fun runCommand(fields: Map<*, *>) {
        val command = BridgeObject(fields)
        val pipeline = capture.pipeline
        when (val type = command.getString("type")) {
            "startCapture" -> startCapture(command)
            "stopCapture" -> stopCapture()
            "showStatus" -> pipeline?.showStatus(SessionStatus(command.getObject("status")))
            "showOffer" -> pipeline?.showOffer(command)
            "showUnreadable" -> pipeline?.showUnreadable()
            "showSaveResult" -> pipeline?.showSaveResult(command.getString("offerId"), command.getBoolean("isSaved"))
            "readFrame" -> pipeline?.onLinesRecognized(decodeLines(fields), maskedBoxes = emptyList())
            "setScreenBlack" -> pipeline?.onScreenVisibilityChange(canSee = !command.getBoolean("isBlack"))
            "setAppCoversScreen" -> capture.onAppCoversScreen(command.getBoolean("isCovering"))
            "lockScreen" -> pipeline?.pause()
            "tapBubble" -> pipeline?.onBubbleTap(BubbleAction.valueOf(command.getString("action").uppercase()))
            "tapNotification" -> if (command.getString("action") == "pause") pipeline?.pause() else pipeline?.stop()
            "measureBubble" -> phone.setSizes(command.getSize("bubble"), command.getSize("screen"))
            "dragBubble" -> phone.dragBubble(command.getObject("topLeft").run { Point(getInt("x"), getInt("y")) })
            "advanceTime" -> Unit
            else -> error("Unknown command type '$type'")
        }
    }

    private fun startCapture(command: BridgeObject) {
        val request = CaptureRequest(
            CaptureConfig(command.getObject("config")),
            SessionStatus(command.getObject("status")),
            EventSink(phone::recordEvent),
            onResult = {},
        )
        capture.requestCapture(request, showConsentDialog = {})
        capture.onConsentGranted(startService = {})
        capture.onServiceStarted(enterForeground = {}) { phone.openDevices(it.config.labels) }
    }

    private fun stopCapture() {
        capture.stopCapture()
        phone.cancelNotification()
    }
}

private fun CapturePipeline.showOffer(command: BridgeObject) =
    showOffer(decodeOffer(command.getObject("offer")), OfferContent(command.getObject("content")))

private fun BridgeObject.getSize(name: String) = getObject(name).run { Size(getInt("width"), getInt("height")) }

private fun decodeLines(frame: Map<*, *>): List<TextLine> =
    (frame["lines"] as List<*>).zip(frame["boxes"] as List<*>) { text, edges ->
        val (left, top, right, bottom) = (edges as List<*>).map { (it as Double).toInt() }
        TextLine(text as String, Box(left, top, right, bottom))
    }
