import app.filespot.fileaccess.core.EntryStat
import app.filespot.fileaccess.core.EntryStore
import app.filespot.fileaccess.core.LISTING_CHUNK_SIZE
import app.filespot.fileaccess.core.Listing
import app.filespot.fileaccess.core.PathStore
import app.filespot.fileaccess.core.listDirectoryChunks
import app.filespot.fileaccess.core.toJson
import java.nio.file.Files

/** Lists every address as empty, as a document provider does when it cannot read one. */
private object EmptyListingStore : EntryStore by PathStore {
  override fun listDirectory(address: String) = Listing(emptyList(), isComplete = true)
}

fun runListingTests() {
  runTest("a file lists with its name, size and modification time") { directory ->
    directory.writeChild("a 50%#?.txt", "first").setLastModified(1_700_000_000_000)
    val expected = listOf(EntryStat("a 50%#?.txt", "file", 5, 1_700_000_000_000))
    assertEquals(expected, PathStore.listDirectory(directory.path).children)
  }

  runTest("a directory lists without a size and without its descendants") { directory ->
    directory.writeChild("docs/a.txt")
    val children = PathStore.listDirectory(directory.path).children
    assertEquals(listOf("directory" to null), children.map { it.type to it.size })
  }

  runTest("a link to its own parent lists as a symlink") { directory ->
    Files.createSymbolicLink(directory.resolve("cycle").toPath(), directory.toPath())
    assertEquals(listOf("symlink"), PathStore.listDirectory(directory.path).children.map { it.type })
  }

  runTest("an empty directory gives one complete chunk") { directory ->
    val expected = """{"directoryIndex":3,"isComplete":true,"errorCode":null,"children":[]}"""
    assertEquals(listOf(expected), PathStore.listDirectoryChunks(directory.path, 3))
  }

  runTest("a missing directory gives one incomplete chunk with ENOENT") { directory ->
    val expected = """{"directoryIndex":0,"isComplete":false,"errorCode":"ENOENT","children":[]}"""
    assertEquals(listOf(expected), PathStore.listDirectoryChunks("$directory/absent", 0))
  }

  for ((name, errorCode) in mapOf("absent" to "ENOENT", "a.txt" to "ENOTDIR")) {
    runTest("an empty listing of $name gives an incomplete chunk with $errorCode") { directory ->
      directory.writeChild("a.txt")
      val expected = """{"directoryIndex":0,"isComplete":false,"errorCode":"$errorCode","children":[]}"""
      assertEquals(listOf(expected), EmptyListingStore.listDirectoryChunks("$directory/$name", 0))
    }
  }

  runTest("listing a file fails with ENOTDIR") { directory ->
    assertErrorCode("ENOTDIR") { PathStore.listDirectory(directory.writeChild("a.txt").path) }
  }

  runTest("one file more than the chunk size gives a full chunk and a chunk of one") { directory ->
    for (index in 0..LISTING_CHUNK_SIZE) directory.writeChild("$index")
    val childCounts = PathStore.listDirectoryChunks(directory.path, 0).map { it.split("\"name\"").size - 1 }
    assertEquals(listOf(LISTING_CHUNK_SIZE, 1), childCounts)
  }

  runTest("quotes, backslashes and control characters are escaped in JSON") {
    val expected = """{"name":"\"\\\u000a🏖","type":"file","size":null,"modifiedAt":0,"documentId":"\"7"}"""
    assertEquals(expected, EntryStat("\"\\\n🏖", "file", null, 0, "\"7").toJson())
  }
}
