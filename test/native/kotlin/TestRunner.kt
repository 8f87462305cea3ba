import app.filespot.fileaccess.core.getErrorCode
import java.io.File
import java.nio.file.Files
import kotlin.system.exitProcess

private var failureCount = 0

/** Runs `body` on a new temporary directory, and prints the outcome. */
fun runTest(title: String, body: (directory: File) -> Unit) {
  val directory = Files.createTempDirectory("path-store-").toFile()
  try {
    body(directory)
    println("ok: $title")
  } catch (error: Throwable) {
    failureCount++
    println("FAILED: $title: $error")
  } finally {
    Files.walk(directory.toPath()).use { paths -> paths.sorted(reverseOrder()).forEach { Files.delete(it) } }
  }
}

fun assertEquals(expected: Any?, actual: Any?) {
  if (expected != actual) throw AssertionError("expected $expected, received $actual")
}

fun assertErrorCode(expectedCode: String, body: () -> Unit) {
  assertEquals(expectedCode, runCatching(body).exceptionOrNull()?.let(::getErrorCode))
}

fun File.writeChild(relativePath: String, contents: String = ""): File = resolve(relativePath).apply {
  parentFile.mkdirs()
  writeText(contents)
}

fun main() {
  runListingTests()
  runOperationTests()
  runErrorCodeTests()
  exitProcess(if (failureCount == 0) 0 else 1)
}
