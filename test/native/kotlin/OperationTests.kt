import app.filespot.fileaccess.core.PathStore
import app.filespot.fileaccess.core.copyFileFrom
import java.io.File
import java.nio.file.Files
import java.nio.file.Paths
import kotlin.random.Random

private fun copyFile(source: File, name: String, isCancelled: () -> Boolean = { false }) =
  PathStore.copyFileFrom(PathStore, source.path, source.parent, name, isCancelled)

fun runOperationTests() {
  runTest("a copy of several buffers has the source's bytes") { directory ->
    val bytes = Random(1).nextBytes(1_000_003)
    copyFile(directory.resolve("a.bin").apply { writeBytes(bytes) }, "b.bin")
    assertEquals(true, bytes.contentEquals(directory.resolve("b.bin").readBytes()))
  }

  runTest("a copy has the source's modification time") { directory ->
    val source = directory.writeChild("a.txt").apply { setLastModified(1_700_000_000_000) }
    assertEquals(1_700_000_000_000, copyFile(source, "b.txt").modifiedAt)
  }

  runTest("a copy that is cancelled after one buffer stops with ECANCELED") { directory ->
    val source = directory.resolve("a.bin").apply { writeBytes(ByteArray(1_000_000)) }
    var checkCount = 0
    assertErrorCode("ECANCELED") { copyFile(source, "b.bin") { checkCount++ > 0 } }
    assertEquals(true, directory.resolve("b.bin").length() < source.length())
  }

  runTest("a copy of a link fails instead of following it") { directory ->
    val link = Files.createSymbolicLink(directory.resolve("link").toPath(), directory.writeChild("a.txt").toPath())
    assertErrorCode("EIO") { copyFile(link.toFile(), "b.txt") }
  }

  val callsOntoName = mapOf<String, (File) -> Unit>(
    "copyFileFrom" to { source -> copyFile(source, "b.txt") },
    "createDirectory" to { source -> PathStore.createDirectory(source.parent, "b.txt") },
    "renameEntry" to { source -> PathStore.renameEntry(source.path, "b.txt") },
    "moveEntry" to { source -> PathStore.moveEntry(source.path, source.parent, source.parent, "b.txt") },
  )
  for ((callName, call) in callsOntoName) {
    runTest("$callName onto an existing name fails with EEXIST and overwrites nothing") { directory ->
      val target = directory.writeChild("b.txt", "second")
      assertErrorCode("EEXIST") { call(directory.writeChild("a.txt", "first")) }
      assertEquals("second", target.readText())
    }

    runTest("$callName onto a dangling link fails with EEXIST") { directory ->
      Files.createSymbolicLink(directory.resolve("b.txt").toPath(), Paths.get("absent"))
      assertErrorCode("EEXIST") { call(directory.writeChild("a.txt")) }
    }
  }

  runTest("a moved directory takes its children along") { directory ->
    directory.writeChild("docs/a.txt", "first")
    PathStore.createDirectory(directory.path, "archive")
    PathStore.moveEntry("$directory/docs", directory.path, "$directory/archive", "moved")
    assertEquals("first", directory.resolve("archive/moved/a.txt").readText())
  }

  runTest("a rename gives the entry under its new name") { directory ->
    assertEquals("b.txt", PathStore.renameEntry(directory.writeChild("a.txt").path, "b.txt").name)
  }

  runTest("a name of 256 bytes fails with ENAMETOOLONG") { directory ->
    assertErrorCode("ENAMETOOLONG") { PathStore.createDirectory(directory.path, "x".repeat(256)) }
  }

  runTest("removing a directory with a child fails with ENOTEMPTY") { directory ->
    assertErrorCode("ENOTEMPTY") { PathStore.removeEntry(directory.writeChild("docs/a.txt").parent) }
  }

  runTest("removing a link to a directory keeps that directory's files") { directory ->
    val file = directory.writeChild("docs/a.txt")
    val link = Files.createSymbolicLink(directory.resolve("link").toPath(), file.parentFile.toPath())
    PathStore.removeEntry(link.toString())
    assertEquals(listOf(false, true), listOf(Files.exists(link), file.exists()))
  }
}
