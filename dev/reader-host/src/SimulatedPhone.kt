package app.rinde.offerreader.host

import app.rinde.offerreader.core.Size
import app.rinde.offerreader.core.bridge.CaptureLabels
import app.rinde.offerreader.core.bubble.Alerts
import app.rinde.offerreader.core.bubble.BubblePlacement
import app.rinde.offerreader.core.bubble.BubbleView
import app.rinde.offerreader.core.bubble.Overlay
import app.rinde.offerreader.core.bubble.Point
import app.rinde.offerreader.core.capture.CaptureDevices
import app.rinde.offerreader.core.capture.Notifications
import app.rinde.offerreader.standins.ManualScheduler

/** Records what a phone would show and play. */
class SimulatedPhone {
    private class Sizes(val bubble: Size, val screen: Size)

    val scheduler = ManualScheduler()
    private var pendingEvents = emptyList<Map<String, Any>>()
    private var pendingAlerts = emptyList<Map<String, Any>>()
    private var bubbleView: BubbleView? = null
    private var notification: Map<String, String>? = null
    private var placement = BubblePlacement.DEFAULT
    private var sizes: Sizes? = null

    fun openDevices(labels: CaptureLabels): CaptureDevices = Devices(labels)

    fun recordEvent(name: String, body: Map<String, Any>) {
        pendingEvents += mapOf("name" to name, "body" to body)
    }

    fun cancelNotification() {
        notification = null
    }

    fun setSizes(bubble: Size, screen: Size) {
        sizes = Sizes(bubble, screen)
    }

    fun dragBubble(topLeft: Point) {
        sizes?.let { placement = BubblePlacement.fromTopLeft(topLeft, it.bubble, it.screen) }
    }

    /** Returns a `HostResponse`, and clears the events and alerts that it holds. */
    fun takeResponse(): Map<String, Any?> {
        val topLeft = sizes?.let { placement.getTopLeft(it.bubble, it.screen) }
        val response = mapOf(
            "events" to pendingEvents,
            "alerts" to pendingAlerts,
            "bubble" to bubbleView?.let(::encodeBubbleView),
            "bubblePosition" to topLeft?.let { mapOf("x" to it.x, "y" to it.y) },
            "notification" to notification,
            "nextTimerMs" to scheduler.nextDueMs,
        )
        pendingEvents = emptyList()
        pendingAlerts = emptyList()
        return response
    }

    private inner class Devices(private val labels: CaptureLabels) :
        CaptureDevices,
        Alerts,
        Notifications {
        override val scheduler = this@SimulatedPhone.scheduler
        override val overlay = Overlay { bubbleView = it }
        override val alerts = this
        override val notifications = this

        // The test drive sends only the frames of its ride app, never those of our own screens.
        override fun setReadingEnabled(isEnabled: Boolean) = Unit

        override fun release() {
            bubbleView = null
            cancelNotification()
        }

        override fun speak(text: String) {
            pendingAlerts += mapOf("type" to "speech", "text" to text)
        }

        override fun vibrate(timingsMs: List<Long>) {
            pendingAlerts += mapOf("type" to "vibration", "timingsMs" to timingsMs)
        }

        override fun showSession(text: String) {
            notification = mapOf("type" to "session", "title" to labels.notificationTitle, "text" to text)
        }

        override fun showPaused() {
            notification = mapOf("type" to "paused", "title" to labels.pausedTitle, "text" to labels.pausedText)
        }
    }
}
