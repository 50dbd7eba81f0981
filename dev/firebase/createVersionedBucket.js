/** An in-memory bucket with object versioning enabled. */
function createVersionedBucket(clock) {
  let versions = [];
  let lastGeneration = 0;

  /** Finds one generation of an object, or the live one without `generation`. */
  const findVersion = (name, generation) =>
    versions.find(
      ({ resource, isLive }) =>
        resource.name === name &&
        (generation ? resource.generation === generation : isLive),
    );

  function archiveLiveVersion(name) {
    const liveVersion = findVersion(name);
    if (liveVersion) {
      liveVersion.isLive = false;
    }
  }

  function addVersion(name, content, metadata) {
    archiveLiveVersion(name);
    const time = clock.getTime();
    lastGeneration = Math.max(lastGeneration + 1, time * 1000);
    const resource = {
      name,
      generation: String(lastGeneration),
      size: String(content.length),
      timeCreated: new Date(time).toISOString(),
      metadata,
    };
    versions.push({ resource, content, isLive: true });
    return resource;
  }

  /** As in Cloud Storage, a delete without `generation` keeps the content. */
  function deleteVersion(name, generation) {
    if (generation) {
      const deletedVersion = findVersion(name, generation);
      versions = versions.filter(version => version !== deletedVersion);
    } else {
      archiveLiveVersion(name);
    }
  }

  const listResources = ({ prefix, includeNoncurrent }) =>
    versions
      .filter(({ isLive }) => isLive || includeNoncurrent)
      .map(({ resource }) => resource)
      .filter(({ name }) => name.startsWith(prefix));

  return { addVersion, deleteVersion, findVersion, listResources };
}

module.exports = { createVersionedBucket };
