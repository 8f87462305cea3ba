import app.filespot.fileaccess.core.getErrorCode
import java.io.FileNotFoundException
import java.io.IOException
import java.nio.file.FileSystemException

fun runErrorCodeTests() {
  val codeByError = mapOf(
    IOException("write failed: ENOSPC (No space left on device)") to "ENOSPC",
    IOException("File too large") to "EFBIG",
    FileNotFoundException("open failed: EACCES (Permission denied)") to "EACCES",
    FileSystemException("/a", null, "Read-only file system") to "EROFS",
    FileSystemException("/No such file or directory", null, "I/O error") to "EIO",
    SecurityException("Permission Denial") to "EACCES",
    IllegalStateException() to "EIO",
  )
  for ((error, code) in codeByError) {
    runTest("$error gives $code") { assertEquals(code, getErrorCode(error)) }
  }
}
