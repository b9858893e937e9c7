import app.crosslane.tlssocket.sockets.SocketConnection
import app.crosslane.tlssocket.sockets.SocketListener
import app.crosslane.tlssocket.sockets.TlsCredentials
import java.io.File
import java.net.InetSocketAddress
import java.net.Socket
import java.security.KeyFactory
import java.security.cert.CertificateFactory
import java.security.cert.X509Certificate
import java.security.spec.PKCS8EncodedKeySpec
import java.util.Base64
import kotlin.concurrent.thread

/**
 * Usage: `PEM_BUNDLE listen`, `PEM_BUNDLE send BYTE_COUNT` or `PEM_BUNDLE connect PORT TIMEOUT_MS`.
 * A listener first prints its port. Each connection prints the peer's fingerprint, and a failed dial its exception.
 */
fun main(arguments: Array<String>) {
  val credentials = loadCredentials(File(arguments[0]).readText())
  when (arguments[1]) {
    "listen" -> acceptConnections(credentials, ::echoInput)
    "send" -> acceptConnections(credentials) { sendAndClose(it, arguments[2].toInt()) }
    "connect" -> dialListener(credentials, arguments[2].toInt(), arguments[3].toLong())
  }
}

private fun acceptConnections(credentials: TlsCredentials, handleConnection: (SocketConnection) -> Unit) {
  val listener = SocketListener(credentials, requestedPort = 0, isLoopbackOnly = true)
  println(listener.port)
  generateSequence(listener::accept).forEach { connection -> thread { handleConnection(connection) } }
}

private fun dialListener(credentials: TlsCredentials, port: Int, timeoutMs: Long) {
  runCatching { SocketConnection.connect(Socket(), InetSocketAddress("127.0.0.1", port), credentials, timeoutMs) }
    .onSuccess(::echoInput)
    .onFailure(::println)
}

private fun echoInput(connection: SocketConnection) {
  println(connection.peerFingerprint)
  generateSequence(connection::read).forEach(connection::write)
  connection.close()
}

private fun sendAndClose(connection: SocketConnection, byteCount: Int) {
  connection.write(ByteArray(byteCount))
  connection.close()
}

private fun loadCredentials(pemBundle: String): TlsCredentials {
  fun decodeBlock(label: String): ByteArray = Base64.getMimeDecoder()
    .decode(pemBundle.substringAfter("-----BEGIN $label-----").substringBefore("-----END $label-----"))

  val privateKey = KeyFactory.getInstance("EC").generatePrivate(PKCS8EncodedKeySpec(decodeBlock("PRIVATE KEY")))
  val certificateDer = decodeBlock("CERTIFICATE")
  val certificate = CertificateFactory.getInstance("X.509").generateCertificate(certificateDer.inputStream())
  return TlsCredentials(privateKey, certificate as X509Certificate)
}
