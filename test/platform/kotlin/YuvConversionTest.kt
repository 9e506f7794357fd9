package com.margelo.nitro.otolog

import java.nio.ByteBuffer

private const val BLACK = 0x000000
private const val WHITE = 0xFFFFFF
private const val RED = 0xFF0000
private const val GREEN = 0x00FF00
private const val BLUE = 0x0000FF

private fun assertEquals(expected: Any?, actual: Any?) = check(expected == actual) { "Expected $expected, got $actual" }

private fun createRgba(vararg colors: Int) = colors.flatMap { listOf(it shr 16, it shr 8, it, 0xFF) }.map(Int::toByte).toByteArray()

private fun readSamples(bytes: ByteArray) = bytes.map { it.toInt() and 0xFF }

private fun createPlane(bytes: ByteArray, offset: Int, rowStride: Int, pixelStride: Int) =
    YuvPlane(ByteBuffer.wrap(bytes, offset, bytes.size - offset).slice(), rowStride, pixelStride)

/** Returns the four Y samples, U and V of one 2x2 block. */
private fun convertBlock(vararg colors: Int): List<Int> {
    val output = ByteArray(6)
    val planes = listOf(createPlane(output, 0, 2, 1), createPlane(output, 4, 1, 1), createPlane(output, 5, 1, 1))
    convertRgbaToYuv(createRgba(*colors), 2, 2, planes)
    return readSamples(output)
}

private val tests = mapOf<String, () -> Unit>(
    "matches the BT.709 color bars" to {
        val expectedSamples = mapOf(
            BLACK to listOf(16, 128, 128),
            WHITE to listOf(235, 128, 128),
            RED to listOf(63, 102, 240),
            GREEN to listOf(173, 42, 26),
            BLUE to listOf(32, 240, 118),
        )
        for ((color, expected) in expectedSamples) {
            assertEquals(expected, convertBlock(color, color, color, color).drop(3))
        }
    },
    "keeps each pixel's luma and averages the block's chroma" to {
        assertEquals(listOf(63, 16, 235, 32, 150, 153), convertBlock(RED, BLACK, WHITE, BLUE))
    },
    "leaves the padding of each row untouched" to {
        val luma = ByteArray(8)
        val chroma = ByteArray(2)
        val planes = listOf(createPlane(luma, 0, 4, 1), createPlane(chroma, 0, 1, 1), createPlane(chroma, 1, 1, 1))

        convertRgbaToYuv(createRgba(WHITE, BLACK, BLACK, WHITE), 2, 2, planes)

        assertEquals(listOf(235, 16, 0, 0, 16, 235, 0, 0), readSamples(luma))
    },
    "interleaves the chroma of a semi-planar image" to {
        val chroma = ByteArray(4)
        val planes = listOf(createPlane(ByteArray(8), 0, 4, 1), createPlane(chroma, 0, 4, 2), createPlane(chroma, 1, 4, 2))

        convertRgbaToYuv(createRgba(RED, RED, BLUE, BLUE, RED, RED, BLUE, BLUE), 4, 2, planes)

        assertEquals(listOf(102, 240, 240, 118), readSamples(chroma))
    },
    "refuses pixels that do not match the size" to {
        assertEquals("rgba has 8 bytes for 2x2 pixels", runCatching { convertBlock(RED, RED) }.exceptionOrNull()?.message)
    },
)

/** Runs on plain kotlinc, without Gradle or a test framework. */
fun main() {
    for ((title, test) in tests) {
        println(title)
        test()
    }
}
