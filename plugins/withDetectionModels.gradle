// Downloads the models in src/native/tflite/models.json into the app's assets before every Android build.
// A failed download or a SHA-256 mismatch fails the build.

import groovy.json.JsonSlurper

def manifestFile = rootProject.file('../src/native/tflite/models.json')
def models = new JsonSlurper().parse(manifestFile).values().toList()
def assetDirectory = file('src/main/assets')

def downloadDetectionModels = tasks.register('downloadDetectionModels') {
  description = 'Downloads the detection models and verifies their SHA-256.'
  inputs.file(manifestFile)
  outputs.files(models.collect { model -> new File(assetDirectory, model.fileName) })

  doLast { task ->
    assetDirectory.mkdirs()
    models.each { model ->
      def modelFile = new File(assetDirectory, model.fileName)
      if (modelFile.exists() && modelFile.bytes.digest('SHA-256') == model.sha256) {
        return
      }
      byte[] bytes
      try {
        bytes = URI.create(model.url).toURL().getBytes(connectTimeout: 30_000, readTimeout: 60_000)
      } catch (IOException exception) {
        throw new GradleException("Cannot download ${model.fileName} from ${model.url}", exception)
      }
      def actualSha256 = bytes.digest('SHA-256')
      if (actualSha256 != model.sha256) {
        throw new GradleException("${model.url} has SHA-256 ${actualSha256}, expected ${model.sha256}")
      }
      modelFile.bytes = bytes
    }
  }
}

tasks.named('preBuild') { dependsOn(downloadDetectionModels) }
